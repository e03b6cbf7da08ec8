import { StyleSheet, View } from 'react-native';

import { CARD_SIZE } from '@/constants/cards';
import { SIZE, SPACE } from '@/constants/tokens';
import type { DayStatus } from '@/domain/goals/summary';

import { useCardTheme } from './card-theme';

interface Props {
  readonly checkIns: readonly DayStatus[];
}

export default function CheckInDots({ checkIns }: Props) {
  const { scale, textColor } = useCardTheme();
  const diameter = CARD_SIZE.dot * scale;
  const dotStyle = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    borderWidth: SIZE.line * scale,
    borderColor: textColor,
  };
  return (
    <View style={[styles.row, { gap: SPACE.sm * scale, marginTop: SPACE.sm * scale }]}>
      {checkIns.map((status, index) => {
        const isLacking = status === 'open' || status === 'partial';
        const isExcused = !isLacking && status !== 'completed';
        return (
          <View
            key={index}
            style={[
              dotStyle,
              !isLacking && { backgroundColor: textColor },
              isExcused && styles.excused,
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  excused: { transform: [{ scale: 0.3 }] },
});
