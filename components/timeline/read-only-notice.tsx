import Icon from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

export default function ReadOnlyNotice() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const navigator = useNavigator();
  return (
    <Section spine={colors.muted}>
      <Row
        icon="lock-outline"
        label={t('pack.getPack')}
        hint={t('pack.readOnlyMessage')}
        end={<Icon name="chevron-right" tone="muted" />}
        onPress={() => navigator.navigate('Paywall')}
      />
    </Section>
  );
}
