const UNIT_SPACE_PATTERN =
  /(\d) (?=°|(?:k?g|mg|ml|[cm]?m|s|seconds|min|minutes|oz|lb|ft|bar|ppm)\b)/g;

/** Returns `text` with a no-break space between each number and its unit. */
export function bindUnits(text) {
  return text.replace(UNIT_SPACE_PATTERN, '$1\u00a0');
}
