/** Runs in the page. Doubles all text but icons, drawings and readouts, as a phone's setting does. */
export async function doubleTextSize() {
  document.documentElement.style.fontSize = '32px';
  window.dispatchEvent(new Event('resize'));
  await new Promise((resolve) => setTimeout(resolve, 200));

  const READOUT_MIN_SIZE_PX = 40;
  const sizes = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] *, input, textarea, select'),
  ]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(
      ({ style }) =>
        !/ionicons/i.test(style.fontFamily) && parseFloat(style.fontSize) < READOUT_MIN_SIZE_PX
    )
    .map(({ element, style }) => [
      element,
      parseFloat(style.fontSize),
      parseFloat(style.lineHeight),
    ]);
  for (const [element, fontSize, lineHeight] of sizes) {
    element.style.fontSize = `${fontSize * 2}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * 2}px`;
  }
}
