import { createModuleBuilder, forbidUndoubledMembers } from './native-module';

/** Optional modules that libraries look for and that a release build does not link. */
const ABSENT_EXPO_MODULES = ['ExpoGo', 'ExpoObserve', 'ExpoUpdates', 'NativeModulesProxy'];
const ABSENT_TURBO_MODULES = [
  ...ABSENT_EXPO_MODULES,
  'EXDevLauncher',
  'FrameRateLogger',
  'NativeUnimoduleProxy',
  'PlatformLocalStorage',
  'RNC_AsyncSQLiteDBStorage',
  'RNEdgeToEdge',
  'RNVectorIconsManager',
  'RNVectorIconsModule',
  // Linked on a phone. Without it, React Native builds `performance` on `nativePerformanceNow`.
  'NativePerformanceCxx',
];

/** The base classes of expo-modules-core (`EventEmitter.cpp`, `SharedObject.cpp`). */
function createExpoBaseClasses() {
  const listenersByEmitter = new WeakMap();

  function getListeners(emitter, name) {
    if (!listenersByEmitter.has(emitter)) listenersByEmitter.set(emitter, {});
    return (listenersByEmitter.get(emitter)[name] ??= new Set());
  }

  class EventEmitter {
    addListener(name, listener) {
      getListeners(this, name).add(listener);
      return { remove: () => void getListeners(this, name).delete(listener) };
    }
    removeListener(name, listener) {
      getListeners(this, name).delete(listener);
    }
    removeAllListeners(name) {
      getListeners(this, name).clear();
    }
    emit(name, ...args) {
      for (const listener of [...getListeners(this, name)]) listener(...args);
    }
    listenerCount(name) {
      return getListeners(this, name).size;
    }
  }
  class SharedObject extends EventEmitter {}
  class SharedRef extends SharedObject {}
  class NativeModule extends EventEmitter {}
  return { EventEmitter, SharedObject, SharedRef, NativeModule };
}

/** Installs `expo.modules` and `nativeModuleProxy`, and returns the functions that fill them. */
export function installModuleRegistries(runtime) {
  const { realm } = runtime;
  const baseClasses = createExpoBaseClasses();
  const { defineMembers, createSharedObject } = createModuleBuilder(
    runtime,
    baseClasses.SharedObject,
  );
  const expoModules = {};
  const turboModules = {};
  const viewConfigs = {};
  const callableModules = {};

  Object.assign(realm.global, {
    expo: {
      ...baseClasses,
      getViewConfig: (name) => realm.copy(viewConfigs[name]),
      modules: forbidUndoubledMembers(runtime, 'expo.modules', expoModules, ABSENT_EXPO_MODULES),
    },
    nativeModuleProxy: forbidUndoubledMembers(
      runtime,
      'TurboModuleRegistry',
      turboModules,
      ABSENT_TURBO_MODULES,
    ),
    RN$registerCallableModule: (name, getModule) => void (callableModules[name] = getModule),
  });

  const callJavaScriptModule = (name, method, ...args) =>
    runtime.post(() => callableModules[name]()[method](...realm.copy(args)));

  const isLinked = ({ platform = runtime.platform }) => platform === runtime.platform;

  return {
    createSharedObject,
    callJavaScriptModule,
    emitDeviceEvent: (name, payload) =>
      callJavaScriptModule('RCTDeviceEventEmitter', 'emit', name, payload),
    emitModuleEvent: (moduleName, name, payload) =>
      runtime.post(() => expoModules[moduleName].emit(name, realm.copy(payload))),

    /** `platform` limits a module to one. `absent` lists members that the real one lacks too. */
    defineExpoModule(name, definition) {
      const members = defineMembers(new baseClasses.NativeModule(), definition);
      members.__expo_module_name__ = name;
      expoModules[name] = isLinked(definition)
        ? forbidUndoubledMembers(runtime, name, members, definition.absent)
        : undefined;
    },

    defineExpoView(moduleName, { props, events = [] }) {
      viewConfigs[moduleName] = {
        validAttributes: Object.fromEntries(props.map((name) => [name, true])),
        directEventTypes: Object.fromEntries(
          events.map((name) => [name.replace(/^on/, 'top'), { registrationName: name }]),
        ),
      };
    },

    /** `jsiFunctions` receive and return JavaScript values without a copy. */
    defineTurboModule(name, definition) {
      const members = defineMembers(
        {
          getConstants: () => realm.copy(definition.constants ?? {}),
          addListener() {},
          removeListeners() {},
          ...definition.jsiFunctions,
        },
        definition,
      );
      turboModules[name] = isLinked(definition)
        ? forbidUndoubledMembers(runtime, name, members, definition.absent)
        : null;
    },
  };
}
