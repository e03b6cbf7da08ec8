import { createHash } from 'node:crypto';

import { fromAbsolute } from '@internationalized/date';
import memoize from 'lodash/memoize';
import { v4 as uuidV4 } from 'uuid';

import appConfig from '@/app.config';

import { ignoreCalls } from '../runtime/native-module';

const PLATFORM_CONSTANTS = {
  ios: {
    osVersion: '26.0',
    systemName: 'iOS',
    interfaceIdiom: 'phone',
    forceTouchAvailable: false,
  },
  android: { Release: '15', uiMode: 'normal' },
};
const SCRIPT_URLS = { ios: 'file:///app/main.jsbundle', android: 'assets://index.android.bundle' };
/** The flags that JavaScript reads. Each is false in `ReactNativeFeatureFlagsDefaults.h`. */
const DISABLED_FEATURE_FLAGS = [
  'cxxNativeAnimatedEnabled',
  'defaultTextToOverflowHidden',
  'enableImperativeFocus',
  'enableIntersectionObserverByDefault',
  'enableMutationObserverByDefault',
  'enableNativeCSSParsing',
  'enableNativeViewPropTransformations',
  'enablePreparedTextLayout',
  'shouldPressibilityUseW3CPointerEventsForHover',
];

const getUtcOffset = memoize(
  (instant, zone) => fromAbsolute(instant, zone).offset,
  (instant, zone) => `${instant} ${zone}`,
);

function installReactNativeModules(runtime, { androidApiLevel }) {
  const { platform } = runtime;
  runtime.defineTurboModule('PlatformConstants', {
    constants: {
      ...PLATFORM_CONSTANTS[platform],
      ...(platform === 'android' && { Version: androidApiLevel }),
      isTesting: false,
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    },
    absent: ['forceTouchAvailable'],
  });
  runtime.defineTurboModule('SourceCode', { constants: { scriptURL: SCRIPT_URLS[platform] } });
  runtime.defineTurboModule('I18nManager', { constants: { isRTL: false } });
  runtime.defineTurboModule('BlobModule', { functions: ignoreCalls('createFromParts') });
  runtime.defineTurboModule('RNSModule', {});
  runtime.defineTurboModule('NativeReactNativeFeatureFlagsCxx', {
    functions: Object.fromEntries(DISABLED_FEATURE_FLAGS.map((name) => [name, () => false])),
  });
  runtime.defineTurboModule('ExceptionsManager', {
    functions: {
      reportException({ message, stack }) {
        const frames = stack.map((frame) => `    at ${frame.methodName} (:${frame.lineNumber})`);
        runtime.reportError([message, ...frames].join('\n'));
      },
    },
  });
}

/** The device's constants, locale, time zone and random source. */
export function createSystemDouble(device) {
  let uuidCount = 0;

  // Seeded, so that a failing test fails the same way again.
  const createUuid = () =>
    uuidV4({ random: createHash('md5').update(`${device.name} ${uuidCount++}`).digest() });

  const system = {
    androidApiLevel: 35,
    zone: 'Europe/London',
    locale: { languageTag: 'en-GB', regionCode: 'GB' },
    calendar: { firstWeekday: 2, uses24hourClock: true },
    setZone(zone) {
      system.zone = zone;
      device.runtime?.emitModuleEvent('DeviceZone', 'onClockChange');
    },
    install(runtime) {
      installReactNativeModules(runtime, system);
      runtime.realm.global.expo.uuidv4 = createUuid;
      runtime.defineExpoModule('ExpoCrypto', { functions: { randomUUID: createUuid } });
      runtime.defineExpoModule('ExponentConstants', {
        constants: { manifest: JSON.stringify(appConfig), executionEnvironment: 'bare' },
        absent: ['name', 'appOwnership'],
      });
      runtime.defineExpoModule('ExpoLocalization', {
        functions: {
          getLocales: () => [system.locale],
          getCalendars: () => [{ ...system.calendar, timeZone: system.zone }],
        },
      });
      runtime.defineExpoModule('DeviceZone', {
        functions: { utcOffset: (instant) => getUtcOffset(instant, system.zone) },
      });
    },
  };
  return system;
}
