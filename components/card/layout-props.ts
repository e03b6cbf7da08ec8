import type { ReactNode } from 'react';

import type { CardContent } from '@/services/cards/content';

export interface LayoutProps {
  readonly content: CardContent;
  /** The photo or background, which fills its parent. */
  readonly backdrop: ReactNode;
  readonly hasPhoto: boolean;
}
