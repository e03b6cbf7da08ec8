import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { BACKDROP_COLORS } from '@/constants/backdrops';
import { SIZE, type Scheme } from '@/constants/tokens';
import type { Settings } from '@/domain/settings';

import CirclesScene from './circles-scene';
import DawnScene from './dawn-scene';
import GridScene from './grid-scene';
import ParticlesScene from './particles-scene';
import type { PlayState } from './scene-props';
import StarryScene from './starry-scene';
import SundialScene from './sundial-scene';

/** The area, in square points, at which a scene's `scale` is 1. */
const REFERENCE_AREA = 390 * 844;
/** Keeps shapes recognizable in a thumbnail. */
const MIN_SCALE = 0.36;
/** A swatch has no space for all of a scene's stars or particles. */
const SWATCH_DENSITY = 0.2;

interface Props {
  readonly background: Settings['background'];
  readonly scheme: Scheme;
  readonly width: number;
  readonly height: number;
  readonly playState?: PlayState;
}

/** Fills its parent with `background`, laid out for `width` × `height`. Static by default. */
export default function SizedBackdrop({
  background,
  scheme,
  width,
  height,
  playState = 'static',
}: Props) {
  const colors = BACKDROP_COLORS[background][scheme];
  const scale = Math.max(MIN_SCALE, Math.sqrt((width * height) / REFERENCE_AREA));
  const density = width <= SIZE.touch ? SWATCH_DENSITY : 1;
  const sceneProps = { width, height, scale, density, colors, playState };
  // A lookup table of components would evaluate all six modules, and the SVG library, at launch.
  return (
    <View aria-hidden style={styles.backdrop}>
      <LinearGradient colors={colors.gradient} style={StyleSheet.absoluteFill} />
      {background === 'dawn' && <DawnScene {...sceneProps} />}
      {background === 'particles' && <ParticlesScene {...sceneProps} />}
      {background === 'grid' && <GridScene {...sceneProps} />}
      {background === 'circles' && <CirclesScene {...sceneProps} />}
      {background === 'starry' && <StarryScene {...sceneProps} />}
      {background === 'sundial' && <SundialScene {...sceneProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
