import AccentSwatches from '@/components/ui/form/accent-swatches';
import Ruled from '@/components/ui/page/ruled';

export default function AccentControl() {
  return (
    <Ruled padded>
      <AccentSwatches />
    </Ruled>
  );
}
