import { PALETTES, type Scheme } from '@/constants/tokens';

/** WCAG's minimum for large text, held even where the photo is pure white or pure black. */
const MIN_PHOTO_CONTRAST = 3;
const MAX_CHANNEL = 255;

function formatHexByte(byte: number): string {
  return byte.toString(16).padStart(2, '0');
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  function getLinearChannel(offset: number) {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / MAX_CHANNEL;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The scheme in which `textColor` is more readable. The app's own scheme never affects a card. */
export function getCardScheme(textColor: string): Scheme {
  const lightContrast = getContrastRatio(textColor, PALETTES.light.desk);
  const darkContrast = getContrastRatio(textColor, PALETTES.dark.desk);
  return lightContrast > darkContrast ? 'light' : 'dark';
}

/**
 * The most transparent overlay that keeps `textColor` readable on any photo, as `#rrggbbaa`.
 * `strength`, from 0 to 1, scales its alpha for the stops of a fade.
 */
export function getScrimColor(textColor: string, strength = 1): string {
  const isDark = getCardScheme(textColor) === 'dark';
  function isReadableAt(alpha: number) {
    const worstCaseGray = formatHexByte(isDark ? MAX_CHANNEL - alpha : alpha);
    return getContrastRatio(textColor, `#${worstCaseGray.repeat(3)}`) >= MIN_PHOTO_CONTRAST;
  }

  let alpha = MAX_CHANNEL;
  while (isReadableAt(alpha - 1)) alpha--;
  return (isDark ? '#000000' : '#ffffff') + formatHexByte(Math.round(alpha * strength));
}
