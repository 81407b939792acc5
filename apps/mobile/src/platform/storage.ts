import type { DeviceStorage } from "@messenger/client";
import AsyncStorage from "@react-native-async-storage/async-storage";

/** In a browser, AsyncStorage is `localStorage`. */
export const storage: DeviceStorage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};
