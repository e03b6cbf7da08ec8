import { Dimensions } from 'react-native';

import { createKnob, type Knob } from './knob';

export const FONT_SCALES = ['100%', '130%', '160%', '200%', '300%'] as const;

type FontScale = (typeof FONT_SCALES)[number];

const storedFontScale = createKnob<FontScale>('fontScale', '100%');

export const systemFontScale: Knob<FontScale> = {
  get: storedFontScale.get,
  set(fontScale) {
    storedFontScale.set(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  },
};

/** Reports `systemFontScale` as the window's `fontScale`, which is otherwise always 1 in a browser. */
export function installFontScale(): void {
  const applyFontScale = () => {
    Dimensions.get('window').fontScale = parseInt(systemFontScale.get(), 10) / 100;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
