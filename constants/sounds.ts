/** Each is `assets/sounds/moment_<name>.wav`. */
export const MOMENT_SOUNDS = ['chime', 'bell', 'marimba', 'pulse'] as const;
export type MomentSound = (typeof MOMENT_SOUNDS)[number];

export const SOUND_PACKS = ['paper', 'glass'] as const;
export type SoundPack = (typeof SOUND_PACKS)[number];

/** What an action sounds and feels like. Each is `assets/sounds/<pack>_<cue>.wav`. */
export const CUES = ['tap', 'save', 'check', 'undo', 'remove', 'error'] as const;
export type Cue = (typeof CUES)[number];

export type SoundName = `moment_${MomentSound}` | `${SoundPack}_${Cue}`;
