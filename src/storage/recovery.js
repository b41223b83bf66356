import AsyncStorage from '@react-native-async-storage/async-storage';

import { RECOVERY_KEY_PREFIX } from '../constants/storage';

/** Copies the damaged `text` of `model` to a new recovery key, unless one already holds it. */
export async function saveRecoveryCopy(model, text) {
  const keyPrefix = `${RECOVERY_KEY_PREFIX}${model.name}.`;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  for (const key of keys) {
    if ((await AsyncStorage.getItem(key)) === text) return;
  }
  await AsyncStorage.setItem(`${keyPrefix}${keys.length + 1}`, text);
}
