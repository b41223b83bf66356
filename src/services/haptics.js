import * as Haptics from 'expo-haptics';

// A device without a haptic engine may reject. Every haptic cue also has a visual one.
const ignoreError = () => {};

export const haptics = {
  playSelection: () => Haptics.selectionAsync().catch(ignoreError),

  /** `style` is 'light', 'medium' or 'heavy'. */
  playImpact: (style) => Haptics.impactAsync(style).catch(ignoreError),

  /** `type` is 'success', 'warning' or 'error'. */
  playNotification: (type) => Haptics.notificationAsync(type).catch(ignoreError),
};
