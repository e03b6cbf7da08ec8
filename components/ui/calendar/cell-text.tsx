import type { ReactNode } from 'react';

import Text, { scaledType, type Tone } from '@/components/ui/text';
import { useTextScale } from '@/hooks/use-text-scale';

// Seven cells share the screen's width at every text size.
const MAX_TEXT_SCALE = 1.2;

interface Props {
  readonly variant: 'label' | 'tiny';
  readonly tone: Tone;
  readonly children: ReactNode;
}

export default function CellText({ variant, tone, children }: Props) {
  const scale = Math.min(useTextScale(), MAX_TEXT_SCALE);
  return (
    <Text
      centered
      variant={variant}
      tone={tone}
      allowFontScaling={false}
      style={scaledType(variant, scale)}
    >
      {children}
    </Text>
  );
}
