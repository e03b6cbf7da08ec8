import { StyleSheet, View } from 'react-native';

import AppLogo from '@/components/ui/app-logo';
import { KIND_ICONS } from '@/components/ui/kind-icons';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import Text from '@/components/ui/text';
import { APP_VERSION } from '@/constants/release';
import { SPACE } from '@/constants/tokens';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';

const CHANGES = [
  { name: 'update', icon: 'cellphone-arrow-down' },
  { name: 'today', icon: 'calendar-star' },
  { name: 'days', icon: KIND_ICONS.day },
  { name: 'goals', icon: KIND_ICONS.goal },
  { name: 'moments', icon: KIND_ICONS.moment },
  { name: 'timeline', icon: KIND_ICONS.entry },
  { name: 'lock', icon: 'lock-outline' },
  { name: 'widgets', icon: 'widgets-outline' },
  { name: 'studio', icon: 'palette-outline' },
  { name: 'import', icon: 'import' },
  { name: 'safety', icon: 'shield-check-outline' },
  { name: 'speed', icon: 'lightning-bolt-outline' },
  { name: 'sync', icon: 'cloud-sync-outline' },
] as const;

const PRIVACY_TOPICS = [
  { name: 'device', icon: 'cellphone-lock' },
  { name: 'cloud', icon: 'cloud-lock-outline' },
  { name: 'tracking', icon: 'eye-off-outline' },
  { name: 'backup', icon: 'content-save-outline' },
] as const;

export default function AboutPage() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  return (
    <ScrollScreen title={t('settings.about.title')}>
      <View style={styles.header}>
        <AppLogo />
        <Text variant="headline" centered>
          {t('appName')}
        </Text>
        <Text variant="caption">{t('settings.about.versionNumber', { version: APP_VERSION })}</Text>
      </View>
      <Section title={t('settings.about.whatsNew')}>
        {CHANGES.map(({ name, icon }) => (
          <Row key={name} icon={icon} label={t(`settings.about.changes.${name}`)} />
        ))}
      </Section>
      <Section title={t('settings.about.privacy')}>
        {PRIVACY_TOPICS.map(({ name, icon }) => (
          <Row key={name} icon={icon} label={t(`settings.about.privacyStatement.${name}`)} />
        ))}
        <Row
          icon="shield-lock-outline"
          tone="accent"
          label={t('privacy.title')}
          onPress={() => navigator.navigate('Privacy')}
        />
      </Section>
      <Section>
        <Row
          icon="scale-balance"
          tone="accent"
          label={t('settings.about.licences')}
          onPress={() => navigator.navigate('Licences')}
        />
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'center', gap: SPACE.xs } });
