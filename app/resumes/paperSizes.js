/** Widths and heights are in points. */
export const PAPER_SIZES = {
  a4: { label: 'A4', width: 595, height: 842 },
  letter: { label: 'US Letter', width: 612, height: 792 },
};

const LETTER_REGION_CODES = 'BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the resume's own paper size, or the usual one in `regionCode`. */
export function getPaperSize(resume, regionCode) {
  return resume.paperSize ?? (LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4');
}
