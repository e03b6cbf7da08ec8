import AccentSwatches from '@/components/ui/accent-swatches';
import PreviewPage from '@/components/ui/preview-page';
import Row from '@/components/ui/row';
import Ruled from '@/components/ui/ruled';
import Section from '@/components/ui/section';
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
