import Button from '@/components/ui/button';
import Wrap from '@/components/ui/wrap';
import type { ExportMethod } from '@/hooks/memory-export/use-memory-export';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly format: 'book' | 'markdown';
  readonly onExport: (method: ExportMethod) => void;
}

export default function ExportButtons({ format, onExport }: Props) {
  const { t } = useLanguage();
  return (
    <Wrap>
      <Button
        grow
        look={format === 'book' ? 'primary' : 'secondary'}
        icon="folder-download-outline"
        label={t(`exporting.${format}.save`)}
        onPress={() => onExport('save')}
      />
      <Button
        grow
        look="secondary"
        icon="export-variant"
        label={t(`exporting.${format}.share`)}
        onPress={() => onExport('share')}
      />
    </Wrap>
  );
}
