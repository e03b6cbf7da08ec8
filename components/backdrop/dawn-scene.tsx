import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { steps, type CSSStyle } from 'react-native-reanimated';

import { getCircleStyle } from './geometry';
import LoopingLayer from './looping-layer';
import type { SceneProps } from './scene-props';

const SUN_RADII = [150, 104, 62];

const SKY_FADE: CSSStyle<ViewStyle> = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: '12s',
  // Each step is below one colour level, so two redraws a second look continuous.
  animationTimingFunction: steps(24),
};

/** A pale sun above distant hills, under a sky that slowly changes colour. */
export default function DawnScene({ width, height, scale, colors, playState }: SceneProps) {
  const sunStyle = [styles.sun, { backgroundColor: colors.primary }];
  const hillStyle = [styles.hill, { backgroundColor: colors.tertiary }];
  return (
    <>
      <LoopingLayer
        animation={SKY_FADE}
        playState={playState}
        style={{ width, height: height * 0.45, opacity: 0 }}
      >
        <LinearGradient
          colors={[colors.secondary, `${colors.secondary}00`]}
          style={StyleSheet.absoluteFill}
        />
      </LoopingLayer>
      {SUN_RADII.map((radius) => (
        <View
          key={radius}
          style={[sunStyle, getCircleStyle(width * 0.86, height * 0.03, radius * scale)]}
        />
      ))}
      <View style={[hillStyle, getCircleStyle(width * 0.12, height * 0.81 + width, width)]} />
      <View style={[hillStyle, getCircleStyle(width * 0.92, height * 0.84 + width, width)]} />
    </>
  );
}

const styles = StyleSheet.create({ sun: { opacity: 0.26 }, hill: { opacity: 0.4 } });
