import { forbidUndoubledMembers, ignoreCalls } from '../runtime/native-module';
import { createHermesRealm } from '../runtime/realm';
import { FRAME_MS } from '../runtime/timers';
import { createSerializer } from './worklets-serializer';

const UI_RUNTIME_KIND = 2;
/** `loadUnpackers` takes the code, location and source map of each unpacker. */
const ARGUMENTS_PER_UNPACKER = 3;
const UI_SERIALIZED_TYPES = ['String', 'Number', 'Boolean', 'Undefined', 'Null', 'Array'];

/**
 * react-native-worklets (`JSIWorkletsModuleProxy.cpp`, `WorkletRuntimeDecorator.cpp`). Worklets
 * run from their compiled source in a second realm, as they do on a phone's UI thread.
 */
export function installWorklets(runtime, { loop, lifecycle }) {
  const uiRealm = createHermesRealm(loop);
  const { factories, pack, unpack, getReference } = createSerializer(runtime.realm, uiRealm);

  function runOnUi(callback) {
    try {
      const result = runtime.meter.exclude(callback);
      uiRealm.global.__callMicrotasks?.();
      return result;
    } catch (error) {
      runtime.reportError(error);
    }
  }

  const unpackOnUi = (reference) => unpack(reference, uiRealm);

  function createProxy(realm) {
    const runSync = (worklet) =>
      unpack(
        runOnUi(() => unpackOnUi(worklet)()),
        realm,
      );
    const scheduleOnRN = (callback, args) =>
      void runtime.post(() =>
        unpack(getReference(callback), runtime.realm)(...(unpack(args, runtime.realm) ?? [])),
      );
    return forbidUndoubledMembers(runtime, '__workletsModuleProxy', {
      ...factories,
      ...ignoreCalls('setDynamicFeatureFlag', 'synchronizableLock', 'synchronizableUnlock'),
      ...ignoreCalls('getUIRuntimeHolder', 'getUISchedulerHolder'),
      loadUnpackers(...args) {
        const sources = args.filter((_, index) => index % ARGUMENTS_PER_UNPACKER === 0);
        for (const source of sources) uiRealm.evaluate(source)();
      },
      synchronizableGetDirty: (reference) => unpack(reference.cell.value, realm),
      synchronizableGetBlocking: (reference) => unpack(reference.cell.value, realm),
      synchronizableSetBlocking: (reference, value) => void (reference.cell.value = value),
      scheduleOnUI: (jobs) =>
        void runtime.postNative(() => runOnUi(() => unpackOnUi(jobs).forEach((job) => job()))),
      scheduleOnRuntimeWithId: (_runtimeId, worklet) =>
        void runtime.postNative(() => runSync(worklet)),
      runOnUISync: runSync,
      runOnRuntimeSyncWithId: (_runtimeId, worklet) => runSync(worklet),
      scheduleOnRN,
      handlePromise: (settle, value) =>
        scheduleOnRN(settle, factories.createSerializableArray([value])),
      reportFatalErrorOnJS: (message, stack) => runtime.reportError(`${message}\n${stack}`),
    });
  }

  Object.assign(uiRealm.global, {
    __RUNTIME_KIND: UI_RUNTIME_KIND,
    __RUNTIME_NAME: 'UI',
    __DEV__: false,
    _WORKLET: true,
    __workletsModuleProxy: createProxy(uiRealm),
    _toString: String,
    _createSerializableHostObject: (object) => pack(() => object),
    _createSerializableSynchronizable: (reference) => reference,
    nativeLoggingHook: runtime.realm.global.nativeLoggingHook,
    performance: { now: runtime.getUptime },
    __nativeRequestAnimationFrame: (callback) =>
      void runtime.postNative(
        () => runOnUi(() => callback(runtime.getUptime())),
        FRAME_MS,
        () => lifecycle.getState() === 'background',
      ),
  });
  for (const type of UI_SERIALIZED_TYPES) {
    uiRealm.global[`_createSerializable${type}`] = factories[`createSerializable${type}`];
  }

  runtime.defineTurboModule('WorkletsModule', {
    functions: {
      ...ignoreCalls('start'),
      installTurboModule() {
        runtime.realm.global.__workletsModuleProxy = createProxy(runtime.realm);
        return true;
      },
    },
  });
  return { uiRealm, runOnUi, unpackOnUi };
}
