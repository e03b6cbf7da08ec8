import AccentSwatches from '@/components/ui/accent-swatches';
import Ruled from '@/components/ui/ruled';

export default function AccentControl() {
  return (
    <Ruled padded>
      <AccentSwatches />
    </Ruled>
  );
}
