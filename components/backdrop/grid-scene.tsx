import { StyleSheet, View } from 'react-native';

import { SIZE } from '@/constants/tokens';

import { samplePoints, scatterPoints } from './geometry';
import LoopingLayer from './looping-layer';
import type { SceneProps } from './scene-props';

const CELL_SIZE = 26;
const MAJOR_LINE_INTERVAL = 4;
const FILLED_CELLS = scatterPoints(10, 23);
const CELL_FADE = { from: { opacity: 1 }, to: { opacity: 0 } };

/** Graph paper, or a blueprint in the dark scheme, on which a few cells fade in and out. */
export default function GridScene({
  width,
  height,
  scale,
  density,
  colors,
  playState,
}: SceneProps) {
  const cellSize = Math.round(CELL_SIZE * scale);
  const snapToGrid = (offset: number) => offset - (offset % cellSize);
  const listLines = (length: number) =>
    Array.from({ length: Math.floor(length / cellSize) }, (_, index) => ({
      offset: (index + 1) * cellSize,
      backgroundColor: index % MAJOR_LINE_INTERVAL === 1 ? colors.secondary : colors.primary,
    }));
  return (
    <>
      {samplePoints(FILLED_CELLS, density).map(({ x, y, weight }) => (
        <LoopingLayer
          key={x}
          playState={playState}
          animation={{ animationName: CELL_FADE, animationDuration: 3000 + weight * 5000 }}
          style={{
            left: snapToGrid(x * width),
            top: snapToGrid(y * height),
            width: cellSize,
            height: cellSize,
            backgroundColor: colors.tertiary,
          }}
        />
      ))}
      {listLines(width).map(({ offset, backgroundColor }) => (
        <View key={offset} style={[styles.vertical, { left: offset, backgroundColor }]} />
      ))}
      {listLines(height).map(({ offset, backgroundColor }) => (
        <View key={offset} style={[styles.horizontal, { top: offset, backgroundColor }]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  vertical: { position: 'absolute', width: SIZE.line, height: '100%' },
  horizontal: { position: 'absolute', width: '100%', height: SIZE.line },
});
