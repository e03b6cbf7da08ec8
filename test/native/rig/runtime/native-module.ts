import { copyToRealm } from './realm';

/** Keys that the language and module interop read from any object. */
const PROBED_KEYS = ['then', 'toJSON', 'default', '__esModule', '$$typeof'];

class DeferredResult {
  constructor(readonly start) {}
}

/** Returned by an async function that settles later: `start` receives `resolve` and `reject`. */
export const settleLater = (start) => new DeferredResult(start);

/** An error with a `code`, as native modules reject with. */
export const createCodedError = (code, message = code) =>
  Object.assign(new Error(message), { code });

/** Native methods whose only effect is on pixels, sound or vibration. */
export const ignoreCalls = (...names) => Object.fromEntries(names.map((name) => [name, () => {}]));

/**
 * Reading a member that `target` lacks throws, and fails the test even if the app catches the
 * error. `absentKeys` are those that the real object lacks too.
 */
export function forbidUndoubledMembers(runtime, name, target, absentKeys = []) {
  return new Proxy(target, {
    get(_target, key, receiver) {
      const isAbsent = PROBED_KEYS.includes(key) || absentKeys.includes(key);
      if (typeof key !== 'string' || key in target || isAbsent) {
        return Reflect.get(target, key, receiver);
      }
      const error = new Error(`${name}.${key} has no double in test/native/rig/doubles.`);
      runtime.reportError(error);
      throw error;
    },
  });
}

/**
 * Builds the JavaScript objects of native modules. A definition mirrors Expo's: `constants`,
 * `functions`, `asyncFunctions` and `classes`. A class has `construct`, which returns its native
 * state, and `properties`, `setters`, `functions` and `asyncFunctions`, which receive that state
 * first. Arguments and results are copied between the realms, and a callback runs as a later task.
 */
export function createModuleBuilder(runtime, SharedObject) {
  const { global } = runtime.realm;
  const nativeStates = new WeakMap();
  const releasedObjects = new WeakSet();

  // `SharedObject.cpp` detaches the native state, so any later native use of the object fails.
  SharedObject.prototype.release = function () {
    releasedObjects.add(this);
    if (nativeStates.has(this)) nativeStates.get(this).isReleased = true;
  };

  function getNativeState(object) {
    if (releasedObjects.has(object)) throw new Error('A shared object was used after release().');
    return nativeStates.get(object);
  }

  const toNative = (value) =>
    copyToRealm(globalThis, value, (other) => {
      if (typeof other !== 'function') return getNativeState(other) ?? other;
      return (...args) => void runtime.post(() => other(...runtime.realm.copy(args)));
    });

  function toJavaScriptError(error) {
    // A native failure has a code. Anything else is a defect in the double.
    if (!('code' in error)) runtime.reportError(error);
    return Object.assign(new global.Error(error.message), { code: error.code });
  }

  const getNativeArguments = (receiver, args) => [
    ...(nativeStates.has(receiver) ? [getNativeState(receiver)] : []),
    ...args.map(toNative),
  ];

  const wrapFunction = (implementation) =>
    function (...args) {
      try {
        return runtime.meter.exclude(() =>
          runtime.realm.copy(implementation(...getNativeArguments(this, args))),
        );
      } catch (error) {
        throw toJavaScriptError(error);
      }
    };

  const wrapAsyncFunction = (implementation) =>
    function (...args) {
      const nativeArguments = getNativeArguments(this, args);
      return new global.Promise((resolvePromise, rejectPromise) => {
        const resolve = (value) => {
          const result = runtime.realm.copy(value);
          runtime.post(() => resolvePromise(result));
        };
        const reject = (error) => runtime.post(() => rejectPromise(toJavaScriptError(error)));
        runtime.postNative(() => {
          try {
            const result = implementation(...nativeArguments);
            if (result instanceof DeferredResult) result.start(resolve, reject);
            else resolve(result);
          } catch (error) {
            reject(error);
          }
        }, runtime.asyncCallDelayMs);
      });
    };

  function defineMembers(target, definition) {
    const { constants = {}, functions = {}, asyncFunctions = {}, classes = {} } = definition;
    const { properties = {}, setters = {} } = definition;
    Object.assign(target, runtime.realm.copy(constants));
    for (const name in functions) target[name] = wrapFunction(functions[name]);
    for (const name in asyncFunctions) target[name] = wrapAsyncFunction(asyncFunctions[name]);
    for (const name in classes) target[name] = buildClass(name, classes[name]);
    for (const name in properties) {
      Object.defineProperty(target, name, {
        get: wrapFunction(properties[name]),
        set: setters[name] && wrapFunction(setters[name]),
      });
    }
    return target;
  }

  function buildClass(name, definition) {
    class NativeClass extends SharedObject {
      constructor(...args) {
        super();
        if (!definition.construct) {
          throw toJavaScriptError(new Error(`The constructor of ${name} has no double.`));
        }
        nativeStates.set(this, definition.construct(...args.map(toNative)));
      }
    }
    defineMembers(NativeClass.prototype, definition);
    return defineMembers(NativeClass, definition.statics ?? {});
  }

  return {
    defineMembers,
    /** The JavaScript object for a native `state` that a native function returns. */
    createSharedObject(name, definition, state) {
      const members = defineMembers(new SharedObject(), definition);
      const object = forbidUndoubledMembers(runtime, name, members);
      nativeStates.set(object, state);
      return object;
    },
  };
}
