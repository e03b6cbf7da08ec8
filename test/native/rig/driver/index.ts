import { SECOND_MS } from '@/constants/time';
import { LINK_PREFIX } from '@/domain/links';

import { createInput } from './input';
import { createQueries } from './queries';

/** Long enough for the animations and debounced work that follow an action. */
const SETTLE_MS = SECOND_MS;
const LAUNCH_SETTLE_MS = 3 * SECOND_MS;

const toUrl = (link) => (link.includes('://') ? link : LINK_PREFIX + link);

/** What a user does with the app on `device`. Every action is synchronous, on a virtual clock. */
export function createDriver(device) {
  const { loop, lifecycle, linking } = device;
  const settle = () => loop.advance(SETTLE_MS);
  const queries = createQueries(device);
  const input = createInput(device, queries, settle);

  function setLaunchLink(link) {
    linking.initialUrl = link ? toUrl(link) : null;
    linking.launchKind = 'new';
  }

  function replaceActivity() {
    lifecycle.setState('background');
    // FLAG_SECURE belongs to the destroyed activity's window.
    device.deviceLock.isScreenProtected = false;
    device.startSurface();
    open();
  }

  /** Brings the app to the foreground, launching it if necessary. `link` is a path or a URL. */
  function open(link?) {
    const isLaunch = !device.rootTag;
    if (isLaunch) setLaunchLink(link);
    lifecycle.setState('active');
    if (!device.runtime) device.startProcess();
    if (isLaunch) device.startSurface();
    else if (link) linking.deliverUrl(toUrl(link));
    loop.advance(isLaunch ? LAUNCH_SETTLE_MS : SETTLE_MS);
  }

  return {
    ...queries,
    ...input,
    device,
    open,
    wait: loop.advance,
    /** Lets time pass. For hours or more, call `leave` first, or use `skipTo`. */
    waitUntil: (instant) => loop.advance(Date.parse(instant) - loop.now()),
    /** Moves the clock without running the frames in between. Each overdue timer fires once. */
    skipTo(instant) {
      loop.jumpTo(Date.parse(instant));
      settle();
    },
    /** Goes to the home screen. */
    leave() {
      lifecycle.enterBackground();
      settle();
    },
    relaunch(link?) {
      device.killProcess();
      open(link);
    },
    /** Opens a `{ name, content }` file from another app. */
    openFile: (file) => open(device.documents.provideDocument(file)),
    openNotification(title, actionId?) {
      device.notifications.respond(title, actionId);
      open();
    },
    goBack() {
      if (device.platform === 'ios') return input.tap(/^(Back|Close)$/);
      device.keyboard.dismiss();
      device.runtime.emitDeviceEvent('hardwareBackPress', {});
      settle();
    },
    resize(metrics) {
      device.display.resize(metrics);
      settle();
    },
    /** Android does this for a configuration change that the manifest does not handle. */
    recreateActivity() {
      linking.launchKind = 'recreated';
      replaceActivity();
    },
    /** Android can destroy the activity, and with it the React tree, while the process lives on. */
    destroyActivity() {
      lifecycle.setState('background');
      device.stopSurface();
      settle();
    },
    /** Finishes the Android activity, then launches a new one at `link` in the same process. */
    restartActivity(link?) {
      setLaunchLink(link);
      replaceActivity();
    },
  };
}
