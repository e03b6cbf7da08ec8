import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/constants/tokens';
import { getSundialShadow } from '@/domain/sundial';
import { useLocalHour } from '@/hooks/use-local-hour';

import { getCircleStyle } from './geometry';
import type { SceneProps } from './scene-props';

const DIAL_RADIUS = 220;
const VIEW_BOX = `${-DIAL_RADIUS} ${-DIAL_RADIUS} ${DIAL_RADIUS * 2} ${DIAL_RADIUS * 2}`;
const RING_RADII = [30, 36, 168, 204, 218];
const NUMERALS = ['VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII', 'I', 'II', 'III', 'IV', 'V', 'VI'];
const NUMERAL_RADIUS = 192;
const SHADOW_WIDTH = 22;
const MOON_PATH = 'M-2-19A19 19 0 1 0 18 6A16 16 0 0 1-2-19Z';

/** In degrees, clockwise from straight down. */
function getHourAngle(index: number): number {
  return 90 - (index * 180) / (NUMERALS.length - 1);
}

/** One radial line for each hour. */
function buildHourLinesPath(innerRadius: number, outerRadius: number): string {
  return NUMERALS.map((_, index) => {
    const angle = (getHourAngle(index) * Math.PI) / 180;
    const getPoint = (radius: number) =>
      `${(-Math.sin(angle) * radius).toFixed(2)} ${(Math.cos(angle) * radius).toFixed(2)}`;
    return `M${getPoint(innerRadius)}L${getPoint(outerRadius)}`;
  }).join('');
}

/** A wall sundial. Its shadow shows the local time, and is fainter at night. */
export default function SundialScene({ width, height, scale, colors, playState }: SceneProps) {
  const { angleDegrees, isNight } = getSundialShadow(useLocalHour(playState === 'running'));
  const centerX = width * 0.56;
  const centerY = height * 0.04 + 36 * scale;
  const shadowLength = Math.max(width, height);
  const areNumeralsInView = shadowLength > (NUMERAL_RADIUS * scale) / Math.SQRT2;
  return (
    <>
      {/* Twice the shadow's length, so that it rotates about the dial's centre. */}
      <View
        style={[
          styles.shadowArm,
          {
            left: centerX - (SHADOW_WIDTH * scale) / 2,
            top: centerY - shadowLength,
            width: SHADOW_WIDTH * scale,
            height: shadowLength * 2,
            opacity: isNight ? 0.18 : 0.3,
            transform: [{ rotate: `${angleDegrees}deg` }],
          },
        ]}
      >
        <LinearGradient
          colors={[colors.secondary, `${colors.secondary}00`]}
          style={styles.shadow}
        />
      </View>
      <View style={getCircleStyle(centerX, centerY, DIAL_RADIUS * scale)}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          {RING_RADII.map((radius) => (
            <Circle key={radius} r={radius} fill="none" stroke={colors.primary} />
          ))}
          <Path d={buildHourLinesPath(44, 168)} stroke={colors.primary} />
          <Path d={buildHourLinesPath(204, 218)} stroke={colors.primary} strokeWidth={3} />
          {areNumeralsInView &&
            NUMERALS.map((numeral, index) => (
              <SvgText
                key={index}
                transform={`rotate(${getHourAngle(index)})`}
                y={NUMERAL_RADIUS}
                fill={colors.primary}
                fontFamily={FONTS.bold}
                fontSize={17}
                textAnchor="middle"
              >
                {numeral}
              </SvgText>
            ))}
          {isNight ? (
            <Path d={MOON_PATH} fill={colors.tertiary} />
          ) : (
            <Circle r={22} fill={colors.tertiary} />
          )}
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shadowArm: { position: 'absolute', justifyContent: 'flex-end' },
  shadow: { height: '50%' },
});
