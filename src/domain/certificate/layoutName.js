const MAX_FONT_SIZE = 54;
const MIN_SINGLE_LINE_FONT_SIZE = 32;
const MAX_TWO_LINE_FONT_SIZE = 34;

// Upper bounds of advance widths in Playfair Display Bold, in em. Other scripts count as full width.
function getCharacterWidth(character) {
  if (/[ .,'’\-ijlft]/.test(character)) return 0.38;
  if (/[a-ln-vx-zß-ÿ0-9]/.test(character)) return 0.62;
  if (/[A-LN-VX-Z]/.test(character)) return 0.8;
  return 1.05;
}

function getFittingSize(line, maxWidth) {
  const widthEm = Array.from(line).reduce(
    (total, character) => total + getCharacterWidth(character),
    0
  );
  return Math.floor(maxWidth / widthEm);
}

/** Splits `name` at the space nearest its middle, or returns it whole if it has none. */
function splitName(name) {
  const getDistance = (index) => Math.abs(index - name.length / 2);
  const [index] = Array.from(name.matchAll(/ /g), (match) => match.index).sort(
    (a, b) => getDistance(a) - getDistance(b)
  );
  return index === undefined ? [name] : [name.slice(0, index), name.slice(index + 1)];
}

/** Returns `{ lines, fontSize }` that fit `name` into `maxWidth`, on one or two lines. */
export function layoutName(name, maxWidth) {
  const singleLineSize = getFittingSize(name, maxWidth);
  if (singleLineSize >= MIN_SINGLE_LINE_FONT_SIZE) {
    return { lines: [name], fontSize: Math.min(singleLineSize, MAX_FONT_SIZE) };
  }
  const lines = splitName(name);
  const sizes = lines.map((line) => getFittingSize(line, maxWidth));
  return { lines, fontSize: Math.min(...sizes, MAX_TWO_LINE_FONT_SIZE) };
}
