/** AsyncStorage. `items` is its content. */
export function createStorageDouble() {
  const items = new Map();
  return {
    items,
    install(runtime) {
      runtime.defineTurboModule('RNCAsyncStorage', {
        functions: {
          multiGet(keys, callback) {
            const entries = keys.map((key) => [key, items.get(key) ?? null]);
            callback(null, entries);
          },
          multiSet(entries, callback) {
            for (const [key, value] of entries) items.set(key, value);
            callback();
          },
          multiRemove(keys, callback) {
            for (const key of keys) items.delete(key);
            callback();
          },
        },
      });
    },
  };
}
