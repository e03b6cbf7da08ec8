import { StyleSheet, View } from 'react-native';

import { CARD_OPACITY } from '@/constants/cards';
import { ACCENTS, RADIUS } from '@/constants/tokens';

import { useCardTheme } from './card-theme';

const COLORS = ACCENTS.filter(({ name }) => name !== 'slate').map(({ dark }) => dark);
const PIECE_WIDTH = 6;

/** Left and top in percent, length in design units, rotation in degrees. All are in the margins. */
const PIECES = [
  [4, 3, 16, 35],
  [15, 1, 6, 0],
  [25, 1.5, 14, -55],
  [38, 0.5, 10, 70],
  [60, 1.5, 6, 0],
  [71, 1, 15, 50],
  [83, 2, 11, -30],
  [94, 4, 16, -50],
  [3, 13, 6, 0],
  [96, 14, 6, 0],
  [3.5, 22, 14, -35],
  [94.5, 24, 14, 25],
  [2, 34, 10, 60],
  [96, 36, 11, -60],
  [4, 46, 6, 0],
  [94.5, 48, 6, 0],
  [2.5, 60, 13, 25],
  [95.5, 64, 13, -25],
] as const;

export default function CardConfetti() {
  const { scale } = useCardTheme();
  return PIECES.map(([left, top, length, rotation], index) => (
    <View
      key={index}
      style={[
        styles.piece,
        {
          left: `${left}%`,
          top: `${top}%`,
          width: PIECE_WIDTH * scale,
          height: length * scale,
          backgroundColor: COLORS[index % COLORS.length],
          transform: [{ rotate: `${rotation}deg` }],
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', borderRadius: RADIUS.round, opacity: CARD_OPACITY.confetti },
});
