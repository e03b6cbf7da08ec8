import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/tokens';

import { getCircleStyle } from './geometry';
import LoopingLayer from './looping-layer';
import type { SceneProps } from './scene-props';

// `x` and `y` are fractions of the scene's size; the other lengths are in points.
const CIRCLES = [
  { color: 'primary', x: 0.92, y: 0.05, radius: 170, driftX: -50, driftY: 36, duration: '13s' },
  { color: 'secondary', x: 0.02, y: 0.27, radius: 150, driftX: 44, driftY: -60, duration: '17s' },
  { color: 'tertiary', x: 0.98, y: 0.58, radius: 130, driftX: -40, driftY: 70, duration: '15s' },
  { color: 'primary', x: 0.1, y: 0.76, radius: 70, driftX: 60, driftY: -30, duration: '11s' },
  { color: 'secondary', x: 0.5, y: 1, radius: 190, driftX: -56, driftY: -40, duration: '19s' },
] as const;

/** Large ringed discs that drift and swell at different rates. */
export default function CirclesScene({ width, height, scale, colors, playState }: SceneProps) {
  return CIRCLES.map(({ color, x, y, radius, driftX, driftY, duration }) => (
    <LoopingLayer
      key={y}
      playState={playState}
      style={{
        ...getCircleStyle(x * width, y * height, radius * scale),
        padding: radius * scale * 0.14,
        borderWidth: SIZE.headingRule * scale,
        borderColor: colors[color],
      }}
      animation={{
        animationDuration: duration,
        animationName: {
          from: { transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1 }] },
          to: {
            transform: [
              { translateX: driftX * scale },
              { translateY: driftY * scale },
              { scale: 1.15 },
            ],
          },
        },
      }}
    >
      <View style={[styles.disc, { backgroundColor: colors[color] }]} />
    </LoopingLayer>
  ));
}

const styles = StyleSheet.create({ disc: { flex: 1, borderRadius: RADIUS.round, opacity: 0.6 } });
