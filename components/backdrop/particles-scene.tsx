import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/tokens';

import { getCircleStyle, samplePoints, scatterPoints } from './geometry';
import LoopingLayer from './looping-layer';
import type { SceneProps } from './scene-props';

// Hexadecimal alpha suffixes. A blurred shadow would cost an offscreen pass per particle.
const CORE_ALPHA = '80';
const HALO_ALPHA = '22';

// Nearer layers are larger and faster, which gives depth.
const LAYERS = [
  {
    color: 'secondary',
    radius: 2.5,
    hasHalo: false,
    duration: '120s',
    points: scatterPoints(18, 11),
  },
  { color: 'tertiary', radius: 4, hasHalo: false, duration: '80s', points: scatterPoints(10, 29) },
  { color: 'primary', radius: 14, hasHalo: true, duration: '50s', points: scatterPoints(8, 39) },
] as const;

/** Rising specks: pollen in the light scheme, fireflies in the dark one. */
export default function ParticlesScene({
  width,
  height,
  scale,
  density,
  colors,
  playState,
}: SceneProps) {
  return LAYERS.map(({ color, radius, hasHalo, duration, points }) => (
    <LoopingLayer
      key={color}
      playState={playState}
      style={{ width, height: height * 2 }}
      animation={{
        animationName: {
          from: { transform: [{ translateY: 0 }] },
          to: { transform: [{ translateY: -height }] },
        },
        animationDuration: duration,
        animationDirection: 'normal',
        animationTimingFunction: 'linear',
      }}
    >
      {/* The points repeat one screen lower, so the last frame equals the first. */}
      {samplePoints(points, density)
        .flatMap((point) => [point, { ...point, y: point.y + 1 }])
        .map(({ x, y, weight }) => (
          <View
            key={y}
            style={[
              getCircleStyle(x * width, y * height, radius * (0.6 + weight * 0.4) * scale),
              { backgroundColor: colors[color] + (hasHalo ? HALO_ALPHA : CORE_ALPHA) },
            ]}
          >
            {hasHalo && (
              <View style={[styles.core, { backgroundColor: colors[color] + CORE_ALPHA }]} />
            )}
          </View>
        ))}
    </LoopingLayer>
  ));
}

const styles = StyleSheet.create({ core: { flex: 1, margin: '30%', borderRadius: RADIUS.round } });
