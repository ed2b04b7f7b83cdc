import { getFullColumn, scaleMargin } from '../design';

const SIDE_MARGIN = 68;
const EMPLOYER_NOTE_SCALE = 0.88;

/** Returns what ATS-Friendly and Classic share, the two templates that are laid out for parsers. */
export function createSingleColumn(design, verticalMargin, { body, bold, ...styles }) {
  return {
    verticalMargin: scaleMargin(design, verticalMargin),
    column: getFullColumn(design, SIDE_MARGIN),
    styles: {
      body,
      title: bold,
      label: bold,
      place: body,
      // Parsers read each role alone, and take its bold text for the employer.
      employerNote: { ...bold, size: bold.size * EMPLOYER_NOTE_SCALE, color: '#595959' },
      ...styles,
    },
    // Parsers find the start of a job by the gap above it, and see none at the top of a page.
    breaksInsideEntries: true,
  };
}
