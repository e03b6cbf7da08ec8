import type { BackdropColors } from '@/constants/backdrops';

/** `static` draws the first frame without animations; `paused` holds the current frame. */
export type PlayState = 'running' | 'paused' | 'static';

export interface SceneProps {
  readonly width: number;
  readonly height: number;
  /** The factor for shape sizes: 1 on a typical phone screen. */
  readonly scale: number;
  /** The fraction of its scattered shapes that the scene draws. */
  readonly density: number;
  readonly colors: BackdropColors;
  readonly playState: PlayState;
}
