import staticFlags from 'react-native-reanimated/src/featureFlags/staticFlags.json';

import { forbidUndoubledMembers, ignoreCalls } from '../runtime/native-module';
import { FRAME_MS } from '../runtime/timers';
import { getWindowBounds } from '../views/geometry';
import { installWorklets } from './worklets';

const SPRING_DURATION_MS = 300;

/** React Native's native animation driver. It reports the end of an animation, not its frames. */
function installNativeAnimated(runtime) {
  const cancellers = new Map();
  const values = new Map();
  const functions = {
    ...ignoreCalls('startOperationBatch', 'finishOperationBatch', 'restoreDefaultValues'),
    ...ignoreCalls('connectAnimatedNodes', 'disconnectAnimatedNodes', 'dropAnimatedNode'),
    ...ignoreCalls('connectAnimatedNodeToView', 'disconnectAnimatedNodeFromView'),
    ...ignoreCalls('addAnimatedEventToView', 'removeAnimatedEventFromView'),
    ...ignoreCalls('startListeningToAnimatedNodeValue', 'stopListeningToAnimatedNodeValue'),
    ...ignoreCalls('updateAnimatedNodeConfig'),
    createAnimatedNode: (nodeTag, { value }) => void values.set(nodeTag, value),
    setAnimatedNodeValue: (nodeTag, value) => void values.set(nodeTag, value),
    getValue: (nodeTag, callback) => callback(values.get(nodeTag)),
    stopAnimation: (animationId) => cancellers.get(animationId)?.(),
    startAnimatingNode(animationId, nodeTag, { toValue, frames, iterations }, onEnd) {
      const isEndless = () => iterations === -1;
      function finish() {
        cancellers.delete(animationId);
        values.set(nodeTag, toValue);
        onEnd({ finished: true, value: toValue });
      }
      const durationMs = frames ? frames.length * FRAME_MS : SPRING_DURATION_MS;
      const cancel = runtime.postNative(finish, durationMs, isEndless);
      cancellers.set(animationId, () => {
        cancellers.delete(animationId);
        cancel();
        onEnd({ finished: false, value: values.get(nodeTag) });
      });
    },
  };
  const definition = { functions, absent: ['queueAndExecuteBatchedOperations'] };
  runtime.defineTurboModule('NativeAnimatedModule', { ...definition, platform: 'android' });
  runtime.defineTurboModule('NativeAnimatedTurboModule', { ...definition, platform: 'ios' });
}

/** Reanimated's `ReanimatedModuleProxy.cpp` and `UIRuntimeDecorator.cpp`. */
function installReanimated(runtime, device, state) {
  const { views, realm } = runtime;
  const { uiRealm, runOnUi, unpackOnUi } = installWorklets(runtime, device);
  const eventHandlers = new Map();
  let lastHandlerId = 0;

  Object.assign(uiRealm.global, {
    ...ignoreCalls('_maybeFlushUIUpdatesQueue'),
    _getAnimationTimestamp: runtime.getUptime,
    _dispatchCommand: views.dispatchCommand,
    _updateProps(operations) {
      state.propUpdateCount++;
      for (const { shadowNodeWrapper, updates } of operations) {
        Object.assign(views.getViewState(shadowNodeWrapper).animatedProps, updates);
      }
    },
    _measure(node) {
      const { x: pageX, y: pageY } = getWindowBounds(views, node);
      return uiRealm.copy({ ...views.getFrame(node), pageX, pageY });
    },
  });

  views.on('unmount', ({ tag }) => state.cssAnimations.delete(tag));
  views.on('event', ({ node, type, payload }) => {
    const eventName = type.replace(/^top/, 'on');
    for (const handler of [...eventHandlers.values()]) {
      if (handler.eventName !== eventName || ![node.tag, -1].includes(handler.viewTag)) continue;
      const event = uiRealm.copy({ ...payload, eventName });
      runOnUi(() => unpackOnUi(handler.worklet)(runtime.getUptime(), event));
    }
  });

  const proxy = {
    ...ignoreCalls('setDynamicFeatureFlag', 'markNodeAsRemovable', 'unmarkNodeAsRemovable'),
    ...ignoreCalls('setViewStyle', 'registerCSSKeyframes', 'unregisterCSSKeyframes'),
    ...ignoreCalls('runCSSTransition', 'unregisterCSSTransition'),
    ...ignoreCalls('configureLayoutAnimationBatch', 'setShouldAnimateExitingForTag'),
    getStaticFeatureFlag: (name) => staticFlags[name],
    getSettledUpdates: () => realm.copy([]),
    registerEventHandler(worklet, eventName, viewTag) {
      eventHandlers.set(++lastHandlerId, { worklet, eventName, viewTag });
      return lastHandlerId;
    },
    unregisterEventHandler: (id) => void eventHandlers.delete(id),
    applyCSSAnimations({ tag }, ...args) {
      const { newAnimationSettings, settingsUpdates } = args.at(-1);
      const settings = state.cssAnimations.get(tag) ?? [];
      const updates = Object.entries({ ...newAnimationSettings, ...settingsUpdates });
      for (const [index, update] of updates) settings[index] = { ...settings[index], ...update };
      state.cssAnimations.set(tag, settings);
    },
    unregisterCSSAnimations: (tag) => void state.cssAnimations.delete(tag),
  };

  runtime.defineTurboModule('ReanimatedModule', {
    functions: {
      installTurboModule() {
        const name = '__reanimatedModuleProxy';
        realm.global[name] = forbidUndoubledMembers(runtime, name, proxy);
        realm.global._REANIMATED_IS_REDUCED_MOTION = device.accessibility.isMotionReduced;
        return true;
      },
    },
  });
}

export function createAnimationsDouble(device) {
  const state = { cssAnimations: new Map(), propUpdateCount: 0 };
  return {
    /** Reanimated commits on every frame while one of these runs (`CSSLoopAnimation.cpp`). */
    listEndlessCssAnimations: () =>
      [...state.cssAnimations.values()]
        .flat()
        .filter(({ iterationCount, playState }) => iterationCount === -1 && playState !== 'paused'),
    /** How many times the UI runtime has changed the props of a view. */
    getPropUpdateCount: () => state.propUpdateCount,
    install(runtime) {
      state.cssAnimations.clear();
      installNativeAnimated(runtime);
      installReanimated(runtime, device, state);
    },
  };
}
