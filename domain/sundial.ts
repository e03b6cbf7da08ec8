const DEGREES_PER_HOUR = 15;
const SUNRISE_HOUR = 6;
const SUNSET_HOUR = 18;
const DAYLIGHT_HOURS = SUNSET_HOUR - SUNRISE_HOUR;

interface SundialShadow {
  /** Clockwise from straight down: 90 at 06:00, 0 at noon, approaching -90 at 18:00. */
  readonly angleDegrees: number;
  readonly isNight: boolean;
}

/** The shadow on a wall dial at `hour`, from 0 to 24. At night it repeats the daytime arc. */
export function getSundialShadow(hour: number): SundialShadow {
  const hoursIntoArc = (hour - SUNRISE_HOUR + DAYLIGHT_HOURS) % DAYLIGHT_HOURS;
  return {
    angleDegrees: 90 - hoursIntoArc * DEGREES_PER_HOUR,
    isNight: hour < SUNRISE_HOUR || hour >= SUNSET_HOUR,
  };
}
