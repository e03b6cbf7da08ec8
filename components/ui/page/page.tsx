import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface Props extends ViewProps {
  /** The spine's colour, in place of the accent. */
  readonly spine?: string;
}

/** The app's signature: an opaque page with a coloured spine. */
export default function Page({ spine, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <View
      {...rest}
      style={[
        styles.page,
        { backgroundColor: colors.page, borderLeftColor: spine ?? colors.accent },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  page: {
    padding: SPACE.lg,
    borderRadius: RADIUS.page,
    borderLeftWidth: SIZE.spine,
    boxShadow: SHADOW.page,
  },
});
