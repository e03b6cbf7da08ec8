import { readFileSync } from 'node:fs';
import { types } from 'node:util';
import vm from 'node:vm';

const HERMES_GLOBALS_PATH = 'test/native/rig/runtime/hermes-globals.js';
const hermesGlobals = new vm.Script(readFileSync(HERMES_GLOBALS_PATH, 'utf8'));
const emptyScript = new vm.Script('');

const isPlainObject = (value) => !Object.getPrototypeOf(Object.getPrototypeOf(value) ?? value);

/**
 * Copies data into the realm of `global`, as a native boundary does, so that `instanceof` works
 * there. Functions and class instances go through `convert`.
 */
export function copyToRealm(global, value, convert = (other) => other) {
  const copy = (element) => copyToRealm(global, element, convert);
  if (typeof value === 'function') return convert(value);
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return global.Array.from(value, copy);
  if (types.isUint8Array(value)) return new global.Uint8Array(value);
  if (types.isArrayBuffer(value)) return copy(new Uint8Array(value)).buffer;
  if (!isPlainObject(value)) return convert(value);
  const object = new global.Object();
  for (const key of Object.keys(value)) object[key] = copy(value[key]);
  return object;
}

/** A JavaScript runtime with the built-ins of Hermes, whose `Date` follows `loop`. */
export function createHermesRealm(loop) {
  // A contextified global object would send every global lookup through an interceptor.
  const global = vm.createContext(vm.constants.DONT_CONTEXTIFY, { microtaskMode: 'afterEvaluate' });
  hermesGlobals.runInContext(global);
  global.installHermesGlobals(loop.now);
  Object.assign(global, { global: global.globalThis, atob, btoa });
  global.TextEncoder = class {
    encode(text = '') {
      return new global.Uint8Array(Buffer.from(text));
    }
  };

  return {
    global,
    copy: (value) => copyToRealm(global, value),
    runScript: (script) => script.runInContext(global),
    /** Unlike `runScript`, this leaves the microtask queue alone. */
    evaluate: (source) => global.eval(`(${source}\n)`),
    drainMicrotasks: () => emptyScript.runInContext(global),
  };
}
