import Icon, { iconNamed } from '@/components/ui/icon';
import { KIND_ICONS } from '@/components/ui/kind-icons';
import { CARD_SIZE } from '@/constants/cards';
import type { CardContent } from '@/services/cards/content';

import { useCardTheme } from './card-theme';

interface Props {
  readonly content: CardContent;
  /** In design units. */
  readonly size?: number;
}

/** The item's own icon, or the icon of its kind. */
export default function CardIcon({ content, size = CARD_SIZE.icon }: Props) {
  const { scale, textColor } = useCardTheme();
  const name = content.icon ? iconNamed(content.icon) : KIND_ICONS[content.kind];
  return <Icon name={name} size={size * scale} color={textColor} />;
}
