import { ignoreCalls } from '../runtime/native-module';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** The window's size, safe area, colour scheme, system bars and splash screen. */
export function createDisplayDouble(device) {
  let schemeOverride = null;

  const getDimensions = () => ({ window: display.window, screen: display.window });
  const getFrame = () => ({
    x: 0,
    y: 0,
    width: display.window.width,
    height: display.window.height,
  });
  const getColorScheme = () => schemeOverride ?? display.systemScheme;

  function reportInsets(node) {
    if (node.name !== 'RNCSafeAreaProvider') return;
    const metrics = { insets: INSETS, frame: getFrame() };
    device.runtime.views.dispatchEvent(node, 'topInsetsChange', metrics);
  }

  function changeScheme(applyChange) {
    const previousScheme = getColorScheme();
    applyChange();
    if (getColorScheme() === previousScheme) return;
    device.runtime?.emitDeviceEvent('appearanceChanged', { colorScheme: getColorScheme() });
  }

  const display = {
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
    systemScheme: 'light',
    statusBarStyle: 'default',
    /** The colour of Android's navigation buttons, once the app has set it. */
    navigationButtonStyle: null,
    isSplashVisible: false,
    setSystemScheme: (scheme) => changeScheme(() => (display.systemScheme = scheme)),

    /** Changes `width`, `height` or `fontScale`. */
    resize(metrics) {
      display.window = { ...display.window, ...metrics };
      if (!device.runtime) return;
      device.runtime.views.invalidateLayout();
      device.runtime.emitDeviceEvent('didUpdateDimensions', getDimensions());
      device.runtime.views.listNodes().forEach(reportInsets);
    },

    install(runtime) {
      schemeOverride = null;
      display.isSplashVisible = true;
      runtime.views.on('mount', reportInsets);
      runtime.defineTurboModule('DeviceInfo', {
        constants: { Dimensions: getDimensions(), isEdgeToEdge: true },
      });
      runtime.defineTurboModule('RNCSafeAreaContext', {
        constants: { initialWindowMetrics: { insets: INSETS, frame: getFrame() } },
      });
      runtime.defineTurboModule('Appearance', {
        functions: {
          getColorScheme,
          setColorScheme: (scheme) =>
            changeScheme(() => (schemeOverride = scheme === 'unspecified' ? null : scheme)),
        },
      });
      runtime.defineTurboModule('StatusBarManager', {
        constants: { HEIGHT: INSETS.top, DEFAULT_BACKGROUND_COLOR: 0 },
        functions: {
          ...ignoreCalls('setColor', 'setHidden', 'setTranslucent'),
          ...ignoreCalls('setNetworkActivityIndicatorVisible'),
          setStyle: (style) => void (display.statusBarStyle = style),
        },
      });
      runtime.defineExpoModule('ExpoNavigationBar', {
        platform: 'android',
        asyncFunctions: {
          ...ignoreCalls('setHidden'),
          setStyle: (style) => void (display.navigationButtonStyle = style),
        },
      });
      runtime.defineExpoModule('ExpoSystemUI', {
        asyncFunctions: ignoreCalls('setBackgroundColorAsync'),
      });
      runtime.defineExpoModule('ExpoSplashScreen', {
        functions: { hide: () => void (display.isSplashVisible = false) },
        asyncFunctions: { preventAutoHideAsync: () => true },
      });
    },
  };
  return display;
}
