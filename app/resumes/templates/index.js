import { ats } from './ats';
import { classic } from './classic';
import { clean } from './clean';
import { executive } from './executive';
import { modern } from './modern';

/**
 * A template has `fonts`, CSS `styles`, a `verticalMargin` in pixels and `renderBody(content)`.
 * One whose color reaches the paper's edge also has `layoutStyles`, with CSS for each page layout.
 */
export const TEMPLATES = {
  modern: { ...modern, label: 'Modern', shortLabel: 'Modern' },
  clean: { ...clean, label: 'Clean', shortLabel: 'Clean' },
  classic: { ...classic, label: 'Classic', shortLabel: 'Classic' },
  ats: { ...ats, label: 'ATS-Friendly', shortLabel: 'ATS' },
  executive: { ...executive, label: 'Executive', shortLabel: 'Executive' },
};
