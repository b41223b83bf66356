import escapeHtml from 'escape-html';

import { PUBLISHER } from '../../constants/publisher';
import { FIXED_COLORS, FONTS, LIGHT_COLORS } from '../../constants/theme';
import { CERTIFICATE_STATEMENT, CERTIFICATE_TITLE, formatIssueDate } from './certificate';
import { layoutName } from './layoutName';
import { createSealSvg } from './sealSvg';

/** US Letter in landscape, in points. */
export const PAGE_SIZE = { width: 792, height: 612 };

const CENTER_X = PAGE_SIZE.width / 2;
const NAME_WIDTH = 620;
const NAME_CENTER_Y = 292;
const MODULES_PER_LINE = 4;
// A drawing of the full page height can round up to a second, empty page.
const DRAWING_HEIGHT = PAGE_SIZE.height - 2;

function createText(text, { x = CENTER_X, y, size, className = 'body' }) {
  return `<text x="${x}" y="${y}" font-size="${size}" class="${className}">${escapeHtml(text)}</text>`;
}

function createName(fullName) {
  const { lines, fontSize } = layoutName(fullName, NAME_WIDTH);
  return lines.map((line, index) => {
    const y = NAME_CENTER_Y + (index - (lines.length - 1) / 2) * fontSize * 1.2 + fontSize * 0.3;
    return createText(line, { y, size: fontSize, className: 'name' });
  });
}

function createField(label, value, x) {
  return [
    createText(value, { x, y: 500, size: 15, className: 'value' }),
    `<path d="M${x - 90} 512h180" stroke="${FIXED_COLORS.gold}"/>`,
    createText(label.toUpperCase(), { x, y: 529, size: 8.5, className: 'overline' }),
  ];
}

function createFrame() {
  const corners = [
    [44, 44],
    [748, 44],
    [44, 566],
    [748, 566],
  ];
  return [
    `<rect x="26" y="26" width="740" height="558" fill="${FIXED_COLORS.paper}" stroke="${LIGHT_COLORS.primary}" stroke-width="9"/>`,
    `<rect x="44" y="44" width="704" height="522" fill="none" stroke="${FIXED_COLORS.gold}" stroke-width="1.2"/>`,
    ...corners.map(
      ([x, y]) => `<path d="M${x} ${y - 7}l7 7-7 7-7-7z" fill="${FIXED_COLORS.gold}"/>`
    ),
  ];
}

function createStyles(fontsBase64) {
  const fontFaces = Object.entries(fontsBase64).map(
    ([family, base64]) =>
      `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`
  );
  return `${fontFaces.join('\n')}
    @page { size: ${PAGE_SIZE.width}pt ${PAGE_SIZE.height}pt; margin: 0; }
    body { margin: 0; }
    body > svg { display: block; width: 100%; }
    text { text-anchor: middle; text-rendering: geometricPrecision; }
    .name { font-family: ${FONTS.serif}, serif; font-variant-numeric: lining-nums; fill: ${LIGHT_COLORS.text}; }
    .body { font-family: ${FONTS.regular}, sans-serif; fill: ${LIGHT_COLORS.textMuted}; }
    .value { font-family: ${FONTS.semibold}, sans-serif; fill: ${LIGHT_COLORS.text}; }
    .overline { font-family: ${FONTS.semibold}, sans-serif; letter-spacing: 0.22em; fill: ${LIGHT_COLORS.accent}; }`;
}

/**
 * Returns the one-page certificate. `fontsBase64` maps each of FONTS to its TrueType file. The page
 * is a single SVG, so it scales to the page width of either platform's print engine.
 */
export function createCertificateHtml({ certificate, moduleTitles, fontsBase64 }) {
  const moduleLines = [
    moduleTitles.slice(0, MODULES_PER_LINE),
    moduleTitles.slice(MODULES_PER_LINE),
  ];
  const elements = [
    ...createFrame(),
    createText(PUBLISHER.issuerName.toUpperCase(), { y: 110, size: 12, className: 'overline' }),
    createText(CERTIFICATE_TITLE, { y: 162, size: 38, className: 'name' }),
    `<path d="M336 188h48m24 0h48M396 184l4 4-4 4-4-4z" stroke="${FIXED_COLORS.gold}" fill="${FIXED_COLORS.gold}"/>`,
    createText('This certifies that', { y: 230, size: 14 }),
    ...createName(certificate.fullName),
    createText(CERTIFICATE_STATEMENT, { y: 362, size: 15 }),
    ...moduleLines.map((titles, index) =>
      createText(titles.join('  ·  '), { y: 392 + index * 17, size: 10.5 })
    ),
    `<svg x="${CENTER_X - 48}" y="444" width="96" height="96">${createSealSvg(LIGHT_COLORS.accent)}</svg>`,
    ...createField('Completed', formatIssueDate(certificate.issuedAt), 196),
    ...createField('Certificate ID', certificate.id, 596),
  ];

  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${CERTIFICATE_TITLE}</title>
<style>${createStyles(fontsBase64)}</style>
</head>
<body><svg viewBox="0 0 ${PAGE_SIZE.width} ${DRAWING_HEIGHT}">${elements.join('\n')}</svg></body>
</html>`;
}
