import type { BackdropColors } from '@/constants/backdrops';

/** `still` draws the first frame without animations; `paused` holds the current frame. */
export type PlayState = 'running' | 'paused' | 'still';

export interface SceneProps {
  readonly width: number;
  readonly height: number;
  /** The factor for shape sizes: 1 on a typical phone screen. */
  readonly scale: number;
  readonly colors: BackdropColors;
  readonly playState: PlayState;
}
