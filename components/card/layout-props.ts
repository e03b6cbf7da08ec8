import type { ReactNode } from 'react';

import type { CardStyle } from '@/domain/records/kinds';
import type { CardContent } from '@/services/cards/content';

export interface LayoutProps extends Pick<CardStyle, 'format' | 'message'> {
  readonly content: CardContent;
  /** The photo or background, which fills its parent. */
  readonly backdrop: ReactNode;
  readonly hasPhoto: boolean;
}
