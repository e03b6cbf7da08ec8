import type { ReactNode } from 'react';

import Text, { type Tone } from '@/components/ui/text';

// Seven cells share the screen's width at every text size.
const MAX_TEXT_SCALE = 1.2;

interface Props {
  readonly variant: 'label' | 'tiny';
  readonly tone: Tone;
  readonly children: ReactNode;
}

export default function CellText({ variant, tone, children }: Props) {
  return (
    <Text centered variant={variant} tone={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
      {children}
    </Text>
  );
}
