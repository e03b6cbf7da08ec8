import { StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import Icon, { type IconName } from './icon';
import Touch from './touch';
import Wrap from './wrap';

interface Props<Name extends IconName> {
  readonly label: string;
  readonly icons: readonly Name[];
  readonly value: string;
  readonly labelOf: (icon: Name) => string;
  readonly onChange: (icon: Name) => void;
}

export default function IconChoices<Name extends IconName>({
  label,
  icons,
  value,
  labelOf,
  onChange,
}: Props<Name>) {
  const { colors } = useTheme();
  return (
    <Wrap role="radiogroup" aria-label={label}>
      {icons.map((icon) => (
        <Touch
          key={icon}
          role="radio"
          aria-label={labelOf(icon)}
          aria-checked={icon === value}
          onPress={() => onChange(icon)}
          style={[styles.choice, { backgroundColor: icon === value ? colors.accent : colors.wash }]}
        >
          <Icon name={icon} tone={icon === value ? 'onAccent' : 'ink'} />
        </Touch>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  choice: { padding: (SIZE.touch - SIZE.icon) / 2, borderRadius: RADIUS.round },
});
