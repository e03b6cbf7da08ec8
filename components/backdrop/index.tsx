import { useWindowDimensions } from 'react-native';

import { useSetting } from '@/hooks/use-setting';
import { useTheme } from '@/hooks/use-theme';

import SizedBackdrop from './sized-backdrop';
import { usePlayState } from './use-play-state';

/** The selected background. It is laid out for the window, so it is identical on every screen. */
export default function Backdrop() {
  const { scheme } = useTheme();
  const { width, height } = useWindowDimensions();
  const background = useSetting('background');
  const playState = usePlayState({ isAnimated: background !== 'dawn' });
  return (
    <SizedBackdrop
      background={background}
      scheme={scheme}
      width={width}
      height={height}
      playState={playState}
    />
  );
}
