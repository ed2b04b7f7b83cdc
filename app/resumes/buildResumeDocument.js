import FONT_FACE_RULES from '../../assets/generated/resumeFonts.json';
import { joinNonEmpty } from '../utils/text';
import { PAPER_SIZES } from './paperSizes';
import { getResumeContent } from './resumeContent';
import { TEMPLATES } from './templates';
import { BASE_STYLES } from './templates/baseStyles';
import { renderHtml } from './templates/html';

const POINTS_PER_PIXEL = 0.75;
const FRAME_WIDTH_POINTS = 27;
// Keeps a box of the page's height from rounding onto a second page.
const PAGE_HEIGHT_TOLERANCE_PIXELS = 2;
const CONTENT_SECURITY_POLICY = "default-src 'none'; font-src data:; style-src 'unsafe-inline'";

const toPixels = (points) => Math.floor(points / POINTS_PER_PIXEL);

const createMargins = (vertical, horizontal) => ({
  top: vertical,
  bottom: vertical,
  left: horizontal,
  right: horizontal,
});

/** Returns the margins, in points, that the printer must apply. */
function getPrinterMargins(template, layout) {
  if (layout !== 'framed') return createMargins(0, 0);
  if (template.layoutStyles) return createMargins(FRAME_WIDTH_POINTS, FRAME_WIDTH_POINTS);
  return createMargins(template.verticalMargin * POINTS_PER_PIXEL, 0);
}

function getPageStyles(template, layout, { width, height, margins }) {
  const contentWidth = toPixels(width - margins.left - margins.right);
  const contentHeight = toPixels(height - margins.top - margins.bottom);
  // WebKit prints 7% too large unless the body's own width makes it shrink the page to fit.
  const bodyRule = `body { width: ${contentWidth}px; --page-height: ${contentHeight - PAGE_HEIGHT_TOLERANCE_PIXELS}px; }`;
  const pageRule = `@page { size: ${width}pt ${height}pt; margin: ${template.verticalMargin}px 0; }`;
  return joinNonEmpty(
    [bodyRule, layout === 'pageRules' && pageRule, template.layoutStyles?.[layout]],
    '\n',
  );
}

/**
 * Returns { html, width, height, margins } for the printer service; lengths are in points.
 * `layout` says where the page margins come from:
 * - 'pageRules': from CSS `@page` rules, which Chromium and Android follow;
 * - 'framed': from the printer, which paints nothing inside `margins`;
 * - 'borderless': from padding, which is right for one page only. Needs `layoutStyles`.
 */
export function buildResumeDocument(resume, entries, { paperSize, layout = 'pageRules' }) {
  const template = TEMPLATES[resume.template];
  const { sections, ...header } = getResumeContent(resume, entries);
  const content = {
    ...header,
    summary: resume.summary.trim(),
    sections: sections
      .filter(({ kind }) => kind !== 'summary')
      .map((section) => ({
        ...section,
        entries: section.entries.map(({ id, link, bulletIds, ...entry }) => entry),
      })),
  };
  const { width, height } = PAPER_SIZES[paperSize];
  const page = { width, height, margins: getPrinterMargins(template, layout) };
  const styles = [
    ...template.fonts.map((font) => FONT_FACE_RULES[font]),
    BASE_STYLES,
    template.styles,
    getPageStyles(template, layout, page),
  ];
  // The resume's title is the owner's private label, so the PDF's metadata has the name instead.
  const title = renderHtml`<title>${joinNonEmpty([content.name, 'Resume'], ' – ')}</title>`;
  const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
${title.source}
<style>${styles.join('\n')}</style>
</head>
<body>${template.renderBody(content).source}</body>
</html>`;
  return { html, ...page };
}
