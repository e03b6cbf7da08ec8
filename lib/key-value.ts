import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValue } from '@/services/ports/key-value';

export function createKeyValue(): KeyValue {
  return {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
  };
}
