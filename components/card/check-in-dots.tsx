import { StyleSheet, View } from 'react-native';

import { CARD_SIZE } from '@/constants/cards';
import { SIZE, SPACE } from '@/constants/tokens';

import { useCardTheme } from './card-theme';

interface Props {
  readonly checkIns: readonly boolean[];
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
      {checkIns.map((isChecked, index) => (
        <View key={index} style={[dotStyle, isChecked && { backgroundColor: textColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
