import { StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@/constants/tokens';

import Icon, { type IconName } from './icon';
import type { Tone } from './text';
import Touch from './touch';

interface Props {
  readonly icon: IconName;
  readonly label: string;
  readonly tone?: Tone;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

export default function IconButton({ icon, label, tone, disabled, onPress }: Props) {
  return (
    <Touch aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
