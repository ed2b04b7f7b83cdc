const POINTS_PER_INCH = 72;

const toInches = (points) => `${points / POINTS_PER_INCH}in`;

/**
 * Returns the PDF bytes of a document from `buildResumeDocument`, printed on a Playwright page.
 * Without `waitsForFonts` it prints at the load event, as Android does.
 */
export async function printWithChromium(
  page,
  { html, width, height },
  { waitsForFonts = true } = {},
) {
  await page.setContent(html);
  if (waitsForFonts) await page.evaluate('document.fonts.ready.then(() => null)');
  return page.pdf({
    width: toInches(width),
    height: toInches(height),
  });
}
