import AccentSwatches from '@/components/ui/form/accent-swatches';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import PreviewPage from '@/components/ui/page/preview-page';
import Ruled from '@/components/ui/page/ruled';
import { accentOf } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';

export default function AccentStep() {
  const { t } = useLanguage();
  const accent = accentOf(useSetting('accent'));
  return (
    <>
      <PreviewPage />
      <Section>
        <Row label={t('settings.accent')} value={t(`accents.${accent.name}`)} />
        <Ruled padded>
          <AccentSwatches />
        </Ruled>
      </Section>
    </>
  );
}
