import { useSyncExternalStore } from 'react';

const DEFAULT_FONT_SIZE_PX = 16;

function subscribe(listener) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

function getFontScale() {
  const fontSizePx = parseFloat(document.documentElement.style.fontSize) || DEFAULT_FONT_SIZE_PX;
  return fontSizePx / DEFAULT_FONT_SIZE_PX;
}

/** The root element's font size stands in for the phone's text size setting. */
export const textSize = { useFontScale: () => useSyncExternalStore(subscribe, getFontScale) };
