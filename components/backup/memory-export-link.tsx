import Icon from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';

export default function MemoryExportLink() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  return (
    <Section>
      <Row
        icon="book-open-page-variant-outline"
        label={t('exporting.title')}
        hint={t('exporting.hint')}
        end={<Icon name="chevron-right" tone="muted" />}
        onPress={() => navigator.navigate('MemoryExport')}
      />
    </Section>
  );
}
