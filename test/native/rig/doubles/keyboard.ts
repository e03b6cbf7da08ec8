import { ignoreCalls } from '../runtime/native-module';
import { getWindowBounds, listAncestry } from '../views/geometry';
import { isScrollView, isTextInput } from '../views/shadow-node';

const KEYBOARD_HEIGHT = 300;
const ANIMATION_MS = 250;

/** Text input focus, and the events of React Native and react-native-keyboard-controller. */
export function createKeyboardDouble(device) {
  let focusedInput;

  function dispatchToProvider(type, payload) {
    const { views } = device.runtime;
    const provider = views.listNodes().find(({ name }) => name === 'KeyboardControllerView');
    if (provider) views.dispatchEvent(provider, type, payload);
  }

  function reportFocusedLayout() {
    const { views } = device.runtime;
    const { x: absoluteX, y: absoluteY } = getWindowBounds(views, focusedInput);
    dispatchToProvider('topFocusedInputLayoutChanged', {
      target: focusedInput.tag,
      parentScrollViewTarget: listAncestry(views, focusedInput).find(isScrollView)?.tag ?? -1,
      layout: { ...views.getFrame(focusedInput), absoluteX, absoluteY },
    });
  }

  function reportMovement(action, height) {
    const { emitDeviceEvent } = device.runtime;
    const { window } = device.display;
    const target = focusedInput?.tag ?? -1;
    const movement = { height, progress: Math.sign(height), duration: ANIMATION_MS, target };
    const state = { ...movement, timestamp: device.loop.now(), type: 'default' };
    emitDeviceEvent(`KeyboardController::keyboardWill${action}`, state);
    for (const type of ['topKeyboardMoveStart', 'topKeyboardMove', 'topKeyboardMoveEnd']) {
      dispatchToProvider(type, movement);
    }
    emitDeviceEvent(`KeyboardController::keyboardDid${action}`, state);
    emitDeviceEvent(`keyboardDid${action}`, {
      endCoordinates: { screenX: 0, screenY: window.height - height, width: window.width, height },
    });
  }

  function focus(input) {
    const previousInput = focusedInput;
    if (previousInput?.tag === input.tag) return;
    focusedInput = input;
    if (previousInput) device.runtime.views.dispatchEvent(previousInput, 'topBlur');
    device.runtime.views.dispatchEvent(input, 'topFocus');
    reportFocusedLayout();
    if (!previousInput) reportMovement('Show', KEYBOARD_HEIGHT);
  }

  function dismiss() {
    if (!focusedInput) return;
    device.runtime.views.dispatchEvent(focusedInput, 'topBlur');
    focusedInput = undefined;
    reportMovement('Hide', 0);
  }

  return {
    focus,
    dismiss,
    isVisible: () => Boolean(focusedInput),
    /** The y coordinate below which the keyboard covers the window. */
    getTop: () => device.display.window.height - (focusedInput ? KEYBOARD_HEIGHT : 0),

    install(runtime) {
      const { views } = runtime;
      focusedInput = undefined;
      views.on('mount', (node) => {
        if (isTextInput(node) && node.props.autoFocus) views.dispatchCommand(node, 'focus', []);
      });
      views.on('unmount', ({ tag }) => {
        if (tag === focusedInput?.tag) dismiss();
      });
      views.on('command', ({ node, name }) => {
        if (name === 'focus' && isTextInput(node)) focus(node);
        if (name === 'blur' && node.tag === focusedInput?.tag) dismiss();
      });
      runtime.defineTurboModule('KeyboardObserver', { platform: 'ios' });
      runtime.defineTurboModule('KeyboardController', {
        constants: { keyboardBorderRadius: 0 },
        functions: {
          ...ignoreCalls('preload', 'setDefaultMode', 'setInputMode', 'setFocusTo'),
          dismiss,
        },
        asyncFunctions: {
          viewPositionInWindow: (tag) => getWindowBounds(views, views.getNode(tag) ?? { tag }),
        },
      });
    },
  };
}
