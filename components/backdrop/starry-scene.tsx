import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getCircleStyle, samplePoints, scatterPoints } from './geometry';
import LoopingLayer from './looping-layer';
import type { SceneProps } from './scene-props';

const FIXED_STARS = scatterPoints(56, 20);
const TWINKLING_STARS = scatterPoints(10, 76);
const UNIT_VIEW_BOX = '-1 -1 2 2';
const STAR_PATH = 'M0-1Q.12-.12 1 0Q.12.12 0 1Q-.12.12-1 0Q-.12-.12 0-1Z';
const MOON_PATH = 'M-.1-.95A.95.95 0 1 0 .9.3A.8.8 0 0 1-.1-.95Z';
const TWINKLE = {
  from: { opacity: 1, transform: [{ scale: 1 }] },
  to: { opacity: 0.25, transform: [{ scale: 0.55 }] },
};

/** A crescent moon, twinkling stars and an occasional meteor. */
export default function StarryScene({
  width,
  height,
  scale,
  density,
  colors,
  playState,
}: SceneProps) {
  const getMeteorFrame = (opacity: number, distance: number) => ({
    opacity,
    transform: [{ rotate: '62deg' }, { translateY: distance * scale }],
  });
  return (
    <>
      {samplePoints(FIXED_STARS, density).map(({ x, y, weight }) => (
        <View
          key={x}
          style={{
            ...getCircleStyle(x * width, y * height, (0.8 + weight * 0.8) * scale),
            backgroundColor: colors.primary,
            opacity: 0.3 + weight * 0.5,
          }}
        />
      ))}
      <View style={getCircleStyle(width * 0.6, height * 0.04 + 30 * scale, 26 * scale)}>
        <Svg width="100%" height="100%" viewBox={UNIT_VIEW_BOX}>
          <Path d={MOON_PATH} fill={colors.tertiary} />
        </Svg>
      </View>
      {samplePoints(TWINKLING_STARS, density).map(({ x, y, weight }) => (
        <LoopingLayer
          key={x}
          playState={playState}
          animation={{ animationName: TWINKLE, animationDuration: 1600 + weight * 2400 }}
          style={getCircleStyle(x * width, y * height, (4 + weight * 4) * scale)}
        >
          <Svg width="100%" height="100%" viewBox={UNIT_VIEW_BOX}>
            <Path d={STAR_PATH} fill={colors.secondary} />
          </Svg>
        </LoopingLayer>
      ))}
      <LoopingLayer
        playState={playState}
        style={{
          left: width * 0.95,
          top: -30 * scale,
          width: 2 * scale,
          height: 90 * scale,
          opacity: 0,
        }}
        animation={{
          animationName: {
            '0%': getMeteorFrame(0, 0),
            '30%': getMeteorFrame(0, 0),
            '33%': getMeteorFrame(0.9, 110),
            '37%': getMeteorFrame(0, 260),
            '100%': getMeteorFrame(0, 260),
          },
          animationDuration: '14s',
          animationDirection: 'normal',
          animationTimingFunction: 'linear',
        }}
      >
        <LinearGradient
          colors={[`${colors.primary}00`, colors.primary]}
          style={StyleSheet.absoluteFill}
        />
      </LoopingLayer>
    </>
  );
}
