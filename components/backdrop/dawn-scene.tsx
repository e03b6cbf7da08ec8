import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { getCircleStyle } from './geometry';
import type { SceneProps } from './scene-props';

const SUN_RADII = [150, 104, 62];

/** A pale sun above distant hills. It is the default, so it is static and lets the phone idle. */
export default function DawnScene({ width, height, scale, colors }: SceneProps) {
  const sunStyle = [styles.sun, { backgroundColor: colors.primary }];
  const hillStyle = [styles.hill, { backgroundColor: colors.tertiary }];
  return (
    <>
      <LinearGradient colors={[colors.secondary, `${colors.secondary}00`]} style={styles.sky} />
      {SUN_RADII.map((radius) => (
        <View
          key={radius}
          style={[sunStyle, getCircleStyle(width * 0.86, height * 0.03, radius * scale)]}
        />
      ))}
      <View style={[hillStyle, getCircleStyle(width * 0.12, height * 0.81 + width, width)]} />
      <View style={[hillStyle, getCircleStyle(width * 0.92, height * 0.84 + width, width)]} />
    </>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', width: '100%', height: '45%', opacity: 0.3 },
  sun: { opacity: 0.26 },
  hill: { opacity: 0.4 },
});
