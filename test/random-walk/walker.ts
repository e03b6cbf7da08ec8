import { expect, type Page } from '@playwright/test';

import { createRandom } from '@/test/sync/simulation/random';

import { listControls, locateControl, type Control } from './controls';
import { DOCUMENT_FILES, IMAGE_FILES, LINK_PATHS, TYPED_TEXTS } from './inputs';
import { buildRoutePath, listUnvisitedRoutes } from './routes';

declare const dev;

const CANDIDATE_COUNT = 4;
const LONG_PRESS_MS = 700;
const LONG_PRESS_PROBABILITY = 0.03;
const DOUBLE_TAP_PROBABILITY = 0.05;
const DOUBLE_TAP_INTERVAL_MS = 150;
const DEVICE_EVENT_PROBABILITY = 0.05;
const RENDER_DELAY_MS = 50;

/** Drives the app with actions drawn from `seed`, and logs each of them. */
export function createWalker({ app, page, seed }: { app; page: Page; seed: string }) {
  const { nextBoolean, pickOne } = createRandom(seed);
  const actionLog = [];
  const visitedScreens = new Set<string>();
  const tapCounts = new Map<string, number>();

  async function chooseFiles(chooser) {
    const acceptedTypes = await chooser.element().getAttribute('accept');
    await chooser.setFiles(
      pickOne(acceptedTypes?.includes('image') ? IMAGE_FILES : DOCUMENT_FILES),
    );
  }

  page.on('filechooser', (chooser) =>
    chooseFiles(chooser).catch((error) => {
      // The next step can relaunch the app while its picker is open.
      if (!/context was destroyed/.test(error.message)) throw error;
    }),
  );

  const deviceEvents = {
    'background and resume': () => app.setVisible(false).then(() => app.setVisible(true)),
    'advance 13 hours': () => page.clock.fastForward('13:00:00'),
    'relaunch on this screen': () => page.reload(),
    'relaunch from a link': () => app.relaunch(pickOne(LINK_PATHS)),
    rotate() {
      const { width, height } = page.viewportSize();
      return page.setViewportSize({ width: height, height: width });
    },
  };

  /** The current path, with each id replaced by `:id`. */
  function getScreenName() {
    return new URL(page.url()).pathname.replace(/[^/]*(\d|private-)[^/]*/g, ':id');
  }

  const getControlKey = ({ label }: Control) => `${getScreenName()} ${label.replace(/\d+/g, '')}`;
  const getTapCount = (control: Control) => tapCounts.get(getControlKey(control)) ?? 0;

  /** Prefers controls with few taps, so that the walk reaches every screen. */
  function chooseControl(controls: Control[]): Control {
    const candidates = Array.from({ length: CANDIDATE_COUNT }, () => pickOne(controls));
    return candidates.sort((left, right) => getTapCount(left) - getTapCount(right))[0];
  }

  async function findTapTarget() {
    let target;
    await expect(async () => {
      const controls = await listControls(page);
      expect(controls, 'The screen is blank or has no enabled control').not.toEqual([]);
      const control = chooseControl(controls);
      tapCounts.set(getControlKey(control), getTapCount(control) + 1);
      target = { control, point: await locateControl(page, control) };
      expect(target.point, 'Every control is covered').not.toBeNull();
    }).toPass({ intervals: [10], timeout: 60_000 });
    return target;
  }

  async function tapRandomControl() {
    const { control, point } = await findTapTarget();
    const delay = nextBoolean(LONG_PRESS_PROBABILITY) ? LONG_PRESS_MS : 0;
    visitedScreens.add(getScreenName());
    actionLog.push(`${getScreenName()}: ${delay ? 'long-press' : 'tap'} "${control.label}"`);
    await page.mouse.click(point.x, point.y, { delay });
    if (control.isTextField) await replaceText(pickOne(TYPED_TEXTS));
    else if (nextBoolean(DOUBLE_TAP_PROBABILITY)) await tapAgain(point);
  }

  async function tapAgain({ x, y }) {
    actionLog.push('tap again');
    await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    await page.mouse.click(x, y);
  }

  async function replaceText(text) {
    actionLog.push(`type "${text}"`);
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.press('Backspace');
    await page.keyboard.insertText(text);
  }

  /** Taps alone can stay on Welcome or in an editor for hundreds of steps. */
  async function openUnvisitedRoute() {
    const routes = listUnvisitedRoutes(visitedScreens);
    if (routes.length === 0) return;
    const path = buildRoutePath(pickOne(routes));
    actionLog.push(`relaunch from ${path}`);
    await page.evaluate(() => dev.services.settings.update({ onboarded: true }));
    await app.relaunch(path);
  }

  async function runStep() {
    if (nextBoolean(DEVICE_EVENT_PROBABILITY)) {
      const [name, runEvent] = pickOne(Object.entries(deviceEvents));
      actionLog.push(name);
      await runEvent();
    }
    await tapRandomControl();
    await page.waitForTimeout(RENDER_DELAY_MS);
  }

  return { runStep, openUnvisitedRoute, actionLog, visitedScreens };
}
