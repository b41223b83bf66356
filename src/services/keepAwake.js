import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls while the app has no activity, and then there is no screen to hold.
const ignoreError = () => {};

export const keepAwake = {
  activate: (tag) => activateKeepAwakeAsync(tag).catch(ignoreError),
  deactivate: (tag) => deactivateKeepAwake(tag).catch(ignoreError),
};
