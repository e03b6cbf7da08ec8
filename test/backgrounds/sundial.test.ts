import { getSundialShadow } from '@/domain/sundial';

test.each([
  [6, 90, false],
  [9, 45, false],
  [12, 0, false],
  [17.5, -82.5, false],
  [18, 90, true],
  [0, 0, true],
  [5, -75, true],
])('at hour %d the shadow angle is %d degrees and isNight is %s', (hour, angleDegrees, isNight) => {
  expect(getSundialShadow(hour)).toEqual({ angleDegrees, isNight });
});
