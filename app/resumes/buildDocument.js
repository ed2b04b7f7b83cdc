import escapeHtml from 'escape-html';
import FONT_DATA from '../../assets/generated/resumeFonts.json';
import { FONT_FACES, UNITS_PER_EM } from './layout/fontFaces';
import { PAPER_SIZES } from './paperSizes';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; font-src data:; img-src data:; style-src 'unsafe-inline'";
// An empty box of this height starts each line, which fixes the baseline whatever the font.
const STRUT_HEIGHT = 32;
// Keeps a page from running onto a second sheet where the printer rounds the paper down by a point.
const PAGE_HEIGHT_TOLERANCE = 2;
// Readers extract a space inside a widened pair, such as "_j" in an email address, and inside a
// kerned pair of spaced capitals. Only type of this size, such as the name, is kerned.
const MIN_KERNED_SIZE = 24;

const formatPixels = (length) => `${Number(length.toFixed(2))}px`;

// WebKit prints 7% too large unless the body's own width makes it shrink the page to fit.
// Each embedded face has its own weight, so only a fallback font is ever made bold.
// Ligatures extract as the wrong text.
const getBaseStyles = ({ width, height }) => `
@page { margin: 0; }
* { margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { width: ${width}px; font-synthesis: weight; font-variant-ligatures: none; text-rendering: geometricPrecision; }
.page { position: relative; height: ${height - PAGE_HEIGHT_TOLERANCE}px; overflow: hidden; break-inside: avoid; }
.page + .page { break-before: page; }
.page > * { position: absolute; }
p { line-height: 0; white-space: pre; }
p::before { content: ''; display: inline-block; height: ${STRUT_HEIGHT}px; }
a { color: inherit; text-decoration: none; }
img { object-fit: cover; }
svg { overflow: visible; }`;

function getFontStyles(face) {
  const { family, fallback, variant } = FONT_FACES[face];
  const fontStyle = variant.endsWith('Italic') ? 'italic' : 'normal';
  const descriptors = `font-weight: ${parseInt(variant, 10)}; font-style: ${fontStyle};`;
  const source = `url(data:font/woff2;base64,${FONT_DATA[face]})`;
  return `
@font-face { font-family: "${family}"; ${descriptors} font-display: swap; src: ${source}; }
.${face} { font-family: "${family}", ${fallback}; ${descriptors} }`;
}

function getTextPosition({ x, width, align }, pageWidth) {
  if (align === 'left') return `left:${formatPixels(x)}`;
  if (align === 'right') return `right:${formatPixels(pageWidth - x - width)}`;
  return `left:${formatPixels(x)};width:${formatPixels(width)};display:flex;justify-content:center;align-items:baseline`;
}

function renderSuffix({ suffix, direction }) {
  if (!suffix) return '';
  const { face, size, color } = suffix.style;
  const style = `font-size:${formatPixels(size)};color:${color}`;
  return ` <span class="${face}" dir="${direction}" style="${style}">${escapeHtml(suffix.text)}</span>`;
}

function renderText(item, { design }) {
  const { face, size, color, letterSpacing } = item.style;
  const declarations = [
    getTextPosition(item, design.width),
    `top:${formatPixels(item.y - STRUT_HEIGHT)}`,
    `font-size:${formatPixels(size)}`,
    `color:${color}`,
    ...(letterSpacing ? [`letter-spacing:${letterSpacing}em`] : []),
    ...(letterSpacing > 0 || size < MIN_KERNED_SIZE ? ['font-kerning:none'] : []),
  ];
  const text = escapeHtml(item.text);
  const content = item.url ? `<a href="${escapeHtml(item.url)}">${text}</a>` : text;
  return `<p class="${face}" dir="${item.direction}" style="${declarations.join(';')}">${content}${renderSuffix(item)}</p>`;
}

function getFrameStyle({ x, y, width, height, radii = [0] }) {
  const [left, top] = [x, y].map(formatPixels);
  const size = `width:${formatPixels(width)};height:${formatPixels(height)}`;
  return `left:${left};top:${top};${size};border-radius:${radii.map(formatPixels).join(' ')}`;
}

function renderOutline(item) {
  const viewBox = `0 0 ${(item.width / item.height) * UNITS_PER_EM} ${UNITS_PER_EM}`;
  const paths = item.glyphs.map(
    ({ path, x }) => `<path transform="matrix(1 0 0 -1 ${x} ${UNITS_PER_EM})" d="${path}"/>`,
  );
  return `<svg viewBox="${viewBox}" fill="${item.color}" style="${getFrameStyle(item)}">${paths.join('')}</svg>`;
}

const ITEM_RENDERERS = {
  text: renderText,
  outline: renderOutline,
  box: (item) => `<div style="${getFrameStyle(item)};background:${item.color}"></div>`,
  photo: (item, { photoUrl }) =>
    `<img alt="" src="${escapeHtml(photoUrl)}" style="${getFrameStyle(item)}">`,
};

/**
 * Returns { html, width, height } for the printer service, with the paper's size in points. Every
 * line is placed here, so the printer breaks neither lines nor pages, and needs no margins.
 * @param {import('./layout/layOutPages').Page[]} pages
 * @param {{ title: string, languageCode: string, paperSize: string, design: object, photoUrl: ?string }} options
 *   `photoUrl` is a data URL.
 */
export function buildDocument(pages, options) {
  const { title, languageCode, paperSize, design } = options;
  const faces = new Set(
    pages
      .flatMap(({ items }) => items)
      .flatMap(({ style, suffix }) => [style?.face, suffix?.style.face])
      .filter(Boolean),
  );
  const renderItem = (item) => ITEM_RENDERERS[item.type](item, options);
  const body = pages.map(
    ({ items }) => `<div class="page">${items.map(renderItem).join('\n')}</div>`,
  );
  const html = `<!DOCTYPE html>
<html lang="${languageCode}">
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(title)}</title>
<style>${getBaseStyles(design)}${[...faces].map(getFontStyles).join('')}</style>
</head>
<body>${body.join('')}</body>
</html>`;
  const { width, height } = PAPER_SIZES[paperSize];
  return { html, width, height };
}
