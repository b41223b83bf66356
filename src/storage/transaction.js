// AsyncStorage cannot write several keys atomically on iOS, so a transaction keeps an undo log.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { KEY_PREFIX } from '../constants/storage';

// While this key exists, the transaction is uncommitted. It lists the keys being replaced.
const MARKER_KEY = `${KEY_PREFIX}transaction`;

const getUndoKey = (key) => `${MARKER_KEY}.${key}`;

async function copyValue(sourceKey, targetKey) {
  const text = await AsyncStorage.getItem(sourceKey);
  if (text === null) await AsyncStorage.removeItem(targetKey);
  else await AsyncStorage.setItem(targetKey, text);
}

async function endTransaction(keys) {
  await AsyncStorage.removeItem(MARKER_KEY);
  // Without the marker the undo log is never read, so failing to remove it changes no data.
  await AsyncStorage.multiRemove(keys.map(getUndoKey)).catch(() => {});
}

/** Writes `entries` (`[[key, text]]`). If it rejects, `rollBackTransaction` must run next. */
export async function writeTransaction(entries) {
  const keys = entries.map(([key]) => key);
  for (const key of keys) await copyValue(key, getUndoKey(key));
  await AsyncStorage.setItem(MARKER_KEY, keys.join());
  for (const [key, text] of entries) await AsyncStorage.setItem(key, text);
  await endTransaction(keys);
}

/** Undoes a transaction that failed or was interrupted, if there is one. */
export async function rollBackTransaction() {
  const keys = (await AsyncStorage.getItem(MARKER_KEY))?.split(',');
  if (!keys) return;
  for (const key of keys) await copyValue(getUndoKey(key), key);
  await endTransaction(keys);
}
