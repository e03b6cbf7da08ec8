/** Copies values between the two runtimes, as `Serializable.cpp` in react-native-worklets does. */
export function createSerializer(mainRealm, uiRealm) {
  const unpackers = new WeakMap();
  const referencesByRemoteFunction = new WeakMap();

  /** `create` builds the value in a realm. A retained value is built once for each realm. */
  function pack(create, isRetained = false) {
    const reference = { __serializableRef: true };
    const valuesByRealm = new Map();
    unpackers.set(reference, (realm) => {
      if (!isRetained) return create(realm);
      if (!valuesByRealm.has(realm)) valuesByRealm.set(realm, create(realm));
      return valuesByRealm.get(realm);
    });
    return reference;
  }

  const getReference = (value) => referencesByRemoteFunction.get(value) ?? value;

  function unpack(value, realm) {
    const unpacker = unpackers.get(getReference(value));
    return unpacker ? unpacker(realm) : value;
  }

  const unpackList = (list, realm) => realm.global.Array.from(list, (item) => unpack(item, realm));

  const unpackFields = (fields, realm) =>
    realm.global.Object.fromEntries(
      Object.entries(fields).map(([key, value]) => [key, unpack(value, realm)]),
    );

  const packUnchanged = (value) => pack(() => value);
  const packObject = (fields, isRetained) =>
    pack((realm) => unpackFields(fields, realm), isRetained);
  const packWorklet = (fields, isRetained) =>
    pack((realm) => realm.global.__valueUnpacker(unpackFields(fields, realm)), isRetained);

  /** On the UI runtime it becomes a guard that throws when it is called. */
  function packRemoteFunction(original, name) {
    const reference = pack((realm) => {
      if (realm === mainRealm) return original;
      const guard = realm.global.__remoteFunctionUnpacker(name ?? original.name);
      referencesByRemoteFunction.set(guard, reference);
      return guard;
    }, true);
    return reference;
  }

  function packSynchronizable(initialValue) {
    const cell = { value: initialValue };
    const reference = pack((realm) => {
      if (realm === mainRealm) return reference;
      const synchronizable = realm.global.__synchronizableUnpacker({ cell });
      unpackers.set(synchronizable, unpackers.get(reference));
      return synchronizable;
    }, true);
    return Object.assign(reference, { cell });
  }

  const factories = {
    createSerializableString: packUnchanged,
    createSerializableNumber: packUnchanged,
    createSerializableBoolean: packUnchanged,
    createSerializableUndefined: packUnchanged,
    createSerializableHostObject: packUnchanged,
    createSerializableNull: () => packUnchanged(null),
    createSerializableArrayBuffer: (buffer) => pack((realm) => realm.copy(buffer)),
    createSerializableObject: packObject,
    createSerializableLEGACY: (fields) => packObject(fields, false),
    createSerializableArray: (list, isRetained) =>
      pack((realm) => unpackList(list, realm), isRetained),
    createSerializableSet: (list) => pack((realm) => new realm.global.Set(unpackList(list, realm))),
    createSerializableMap: (keys, values) =>
      pack(
        (realm) =>
          new realm.global.Map(keys.map((key, index) => unpackList([key, values[index]], realm))),
      ),
    createSerializableRegExp: (pattern, flags) =>
      pack((realm) => new realm.global.RegExp(pattern, flags)),
    createSerializableWorklet: packWorklet,
    createSerializableInitializer: (fields) => packWorklet(fields, true),
    createSerializableNonWorkletFunction: packRemoteFunction,
    createSynchronizable: packSynchronizable,
    createShareable: (_runtimeId, initialValue, _isSync, decorateHost) =>
      pack(
        () =>
          uiRealm.global.__shareableHostUnpacker(
            unpack(initialValue, uiRealm),
            unpack(decorateHost, uiRealm),
          ),
        true,
      ),
  };
  return { factories, pack, unpack, getReference };
}
