import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { DAWN } from '@/constants/backdrops';
import { useTheme } from '@/hooks/use-theme';

/** The owner's background style, behind a screen. */
export default function Backdrop() {
  const { scheme } = useTheme();
  return <LinearGradient colors={DAWN[scheme]} style={StyleSheet.absoluteFill} />;
}
