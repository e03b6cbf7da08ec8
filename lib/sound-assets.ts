import type { SoundName } from '@/constants/sounds';

/** Metro asset ids of the files that `npm run make:sounds` generates. */
export const SOUND_ASSETS: Record<SoundName, number> = {
  paper_tap: require('@/assets/sounds/paper_tap.wav'),
  paper_save: require('@/assets/sounds/paper_save.wav'),
  paper_check: require('@/assets/sounds/paper_check.wav'),
  paper_undo: require('@/assets/sounds/paper_undo.wav'),
  paper_remove: require('@/assets/sounds/paper_remove.wav'),
  paper_error: require('@/assets/sounds/paper_error.wav'),
  glass_tap: require('@/assets/sounds/glass_tap.wav'),
  glass_save: require('@/assets/sounds/glass_save.wav'),
  glass_check: require('@/assets/sounds/glass_check.wav'),
  glass_undo: require('@/assets/sounds/glass_undo.wav'),
  glass_remove: require('@/assets/sounds/glass_remove.wav'),
  glass_error: require('@/assets/sounds/glass_error.wav'),
  moment_chime: require('@/assets/sounds/moment_chime.wav'),
  moment_bell: require('@/assets/sounds/moment_bell.wav'),
  moment_marimba: require('@/assets/sounds/moment_marimba.wav'),
  moment_pulse: require('@/assets/sounds/moment_pulse.wav'),
};
