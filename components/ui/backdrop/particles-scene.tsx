import { View } from 'react-native';

import { getCircleStyle, scatterPoints } from './geometry';
import LoopingLayer from './looping-layer';
import type { SceneProps } from './scene-props';

// Nearer layers are larger and faster, which gives depth.
const LAYERS = [
  { color: 'secondary', radius: 3, duration: '120s', points: scatterPoints(18, 11) },
  { color: 'tertiary', radius: 4.5, duration: '80s', points: scatterPoints(10, 29) },
  { color: 'primary', radius: 7, duration: '50s', points: scatterPoints(8, 39) },
] as const;

/** Rising specks: pollen in the light scheme, fireflies in the dark one. */
export default function ParticlesScene({ width, height, scale, colors, playState }: SceneProps) {
  return LAYERS.map(({ color, radius, duration, points }) => (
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
      {[...points, ...points.map((point) => ({ ...point, y: point.y + 1 }))].map(
        ({ x, y, weight }) => (
          <View
            key={y}
            style={{
              ...getCircleStyle(x * width, y * height, radius * (0.5 + weight / 2) * scale),
              backgroundColor: colors[color],
              boxShadow: `0 0 ${radius * 2 * scale}px ${colors[color]}`,
              opacity: 0.6 - weight * 0.3,
            }}
          />
        ),
      )}
    </LoopingLayer>
  ));
}
