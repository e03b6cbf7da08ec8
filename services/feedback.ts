import type { Cue, SoundName } from '@/constants/sounds';

import type { Core } from './core';

// TODO: not built yet.
export function playCue(_core: Core, _cue: Cue): void {}

export function previewSound(_core: Core, _sound: SoundName): void {}
