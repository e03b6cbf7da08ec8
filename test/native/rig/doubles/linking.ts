/** Incoming URLs, and the URLs and system settings that the app opens. */
export function createLinkingDouble(device) {
  const recordOpening = (target) => void linking.openedTargets.push(target);

  const linking = {
    /** The URL that launched the process or, on Android, the activity. */
    initialUrl: null,
    /** How Android created the current activity (`ActivityLaunchListener.kt`). */
    launchKind: 'new',
    openedTargets: [],
    deliverUrl: (url) => device.runtime.emitDeviceEvent('url', { url }),
    install(runtime) {
      const asyncFunctions = {
        getInitialURL: () => linking.initialUrl,
        openURL: recordOpening,
        openSettings: () => recordOpening('app-settings:'),
      };
      runtime.defineTurboModule('LinkingManager', { platform: 'ios', asyncFunctions });
      runtime.defineTurboModule('IntentAndroid', { platform: 'android', asyncFunctions });
      runtime.defineExpoModule('ExpoLinking', {});
      runtime.defineExpoModule('ActivityLaunch', {
        platform: 'android',
        functions: { getLaunchKind: () => linking.launchKind, getActivityId: () => device.rootTag },
      });
      // `requireOptionalNativeModule` also looks for a TurboModule, which iOS must report as absent.
      runtime.defineTurboModule('ActivityLaunch', { platform: 'android' });
      runtime.defineExpoModule('ExpoIntentLauncher', {
        platform: 'android',
        asyncFunctions: {
          startActivity(action) {
            recordOpening(action);
            return device.lifecycle.presentSystemSheet(() => ({ resultCode: 0 }));
          },
        },
      });
    },
  };
  return linking;
}
