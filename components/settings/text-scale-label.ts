import type { TEXT_SCALES } from '@/domain/settings';
import type { Translate } from '@/services/language/translate';

type TextScale = (typeof TEXT_SCALES)[number];

const STEP_NAMES = { 0.9: 'small', 1: 'standard', 1.15: 'large', 1.3: 'largest' } as const;

/** The settings schema restricts `textScale` to `TEXT_SCALES`. */
export function getTextScaleLabel(t: Translate, textScale: number): string {
  return t(`settings.textSize.steps.${STEP_NAMES[textScale as TextScale]}`);
}
