/** `AccessibilityInfoModule.kt` and `RCTAccessibilityManager.mm`. */
export function createAccessibilityDouble() {
  const announce = (message) => void accessibility.announcements.push(message);

  const accessibility = {
    isMotionReduced: false,
    isScreenReaderEnabled: false,
    announcements: [],
    install(runtime) {
      runtime.defineTurboModule('AccessibilityInfo', {
        platform: 'android',
        functions: {
          announceForAccessibility: announce,
          isReduceMotionEnabled: (callback) => callback(accessibility.isMotionReduced),
          isTouchExplorationEnabled: (callback) => callback(accessibility.isScreenReaderEnabled),
        },
      });
      runtime.defineTurboModule('AccessibilityManager', {
        platform: 'ios',
        functions: {
          announceForAccessibility: announce,
          announceForAccessibilityWithOptions: announce,
          getCurrentReduceMotionState: (callback) => callback(accessibility.isMotionReduced),
          getCurrentVoiceOverState: (callback) => callback(accessibility.isScreenReaderEnabled),
        },
      });
    },
  };
  return accessibility;
}
