import { isoInstant } from '@/domain/calendar/local-time';
import { createTicker } from '@/services/moments/ticker';
import { createTestClock } from '@/test/support/ports/clock';
import { createTestLifecycle } from '@/test/support/ports/lifecycle';

function startTicker() {
  const clock = createTestClock('2027-01-07T12:00:00.400Z');
  const lifecycle = createTestLifecycle();
  const ticker = createTicker({ clock, lifecycle });
  const tickTimes = [];
  const unsubscribe = ticker.subscribe(() => tickTimes.push(isoInstant(clock.now()).slice(11, 23)));
  return { clock, lifecycle, ticker, tickTimes, unsubscribe, timerSpy: jest.spyOn(clock, 'after') };
}

test('ticks are aligned to whole seconds', async () => {
  const { clock, tickTimes } = startTicker();
  await clock.advance(2000);
  expect(tickTimes).toEqual(['12:00:01.000', '12:00:02.000']);
});

test('all subscribers share one timer', async () => {
  const { clock, ticker, timerSpy } = startTicker();
  ticker.subscribe(() => {});
  await clock.advance(1000);
  expect(timerSpy).toHaveBeenCalledTimes(1);
});

test('the timer stops when the last subscriber leaves', async () => {
  const { clock, unsubscribe, timerSpy } = startTicker();
  unsubscribe();
  await clock.advance(5000);
  expect(timerSpy).not.toHaveBeenCalled();
});

test('the timer stops in the background', async () => {
  const { clock, lifecycle, timerSpy } = startTicker();
  lifecycle.become('background');
  await clock.advance(5000);
  expect(timerSpy).not.toHaveBeenCalled();
});

test('resuming ticks immediately and realigns', async () => {
  const { clock, lifecycle, tickTimes } = startTicker();
  lifecycle.become('background');
  await clock.advance(60_000);
  lifecycle.become('active');
  await clock.advance(1000);
  expect(tickTimes.slice(-2)).toEqual(['12:01:00.400', '12:01:01.000']);
});

test('setting the clock back ticks immediately and realigns', async () => {
  const { clock, tickTimes } = startTicker();
  clock.set('2027-01-07T09:00:00.900Z');
  await clock.advance(100);
  expect(tickTimes).toEqual(['09:00:00.900', '09:00:01.000']);
});
