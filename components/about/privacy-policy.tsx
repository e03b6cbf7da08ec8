import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Page from '@/components/ui/page/page';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import Text from '@/components/ui/text';
import { PRIVACY_POLICY_URL } from '@/constants/build-settings';
import { privacy } from '@/constants/strings/en/privacy';
import { SPACE } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';

const SECTION_NAMES = Object.keys(privacy.sections) as (keyof typeof privacy.sections)[];

export default function PrivacyPolicy() {
  const { t } = useLanguage();
  const runAction = useAction();
  return (
    <ScrollScreen title={t('privacy.title')}>
      <Text variant="small" tone="muted">
        {t('privacy.updated')}
      </Text>
      {SECTION_NAMES.map((name) => (
        <Page key={name} style={styles.section}>
          <Text variant="heading" role="heading">
            {t(`privacy.sections.${name}.title`)}
          </Text>
          {t(`privacy.sections.${name}.body`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
        </Page>
      ))}
      {PRIVACY_POLICY_URL !== '' && (
        <Button
          look="secondary"
          icon="open-in-new"
          label={t('privacy.viewOnline')}
          onPress={() => runAction(({ ports }) => ports.device.openUrl(PRIVACY_POLICY_URL), 'tap')}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
