const SETTING_NAMES = ['billing', 'scenario', 'panel'];

/** Removes the dev settings from the address, so that a reload keeps the data, and returns them. */
export function takeQuerySettings() {
  const url = new URL(window.location.href);
  const settings = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, url.searchParams.get(name)])
  );
  SETTING_NAMES.forEach((name) => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);
  return settings;
}
