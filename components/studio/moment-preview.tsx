import type { Moment } from '@/domain/records/kinds';
import { useTick } from '@/hooks/moments/use-tick';
import { useLanguage } from '@/hooks/use-language';
import { useZone } from '@/hooks/use-today';
import type { Card } from '@/services/cards/card';
import { buildMomentContent } from '@/services/cards/content';

import CardPreview from './card-preview';

interface Props {
  readonly card: Card;
  readonly moment: Moment;
}

/** Updates each second, so the preview shows the countdown that an export would capture. */
export default function MomentPreview({ card, moment }: Props) {
  const language = useLanguage();
  const zone = useZone();
  const now = useTick((currentSecond) => currentSecond);
  return (
    <CardPreview card={{ ...card, content: buildMomentContent(language, moment, now, zone) }} />
  );
}
