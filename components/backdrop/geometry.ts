import type { ViewStyle } from 'react-native';

/** The style of an absolutely positioned circle centred on (`x`, `y`). */
export function getCircleStyle(x: number, y: number, radius: number): ViewStyle {
  return {
    position: 'absolute',
    left: x - radius,
    top: y - radius,
    width: radius * 2,
    height: radius * 2,
    borderRadius: radius,
  };
}

function getHaltonValue(index: number, base: number): number {
  return index === 0 ? 0 : ((index % base) + getHaltonValue(Math.floor(index / base), base)) / base;
}

/**
 * Returns `count` points of the Halton sequence, which looks random, never clusters and is the
 * same on every render. `x`, `y` and `weight` each range from 0 to 1.
 */
export function scatterPoints(count: number, startIndex: number) {
  return Array.from({ length: count }, (_, offset) => ({
    x: getHaltonValue(startIndex + offset, 2),
    y: getHaltonValue(startIndex + offset, 3),
    weight: getHaltonValue(startIndex + offset, 7),
  }));
}

/** Any prefix of scattered points is evenly spread too. */
export function samplePoints<Point>(points: readonly Point[], density: number): Point[] {
  return points.slice(0, Math.ceil(points.length * density));
}
