import { getToday } from '../../utils/dates';
import { joinNonEmpty } from '../../utils/text';
import { getPaperSize } from '../paperSizes';
import { buildLetterBlocks } from './coverLetter';
import { tailorResume } from './tailoring';

/**
 * The arguments of one PDF. `resume.title` is the stem of its file name.
 * @typedef {{ resume: object, entries: object[], letter?: object }} ApplicationDocument
 */

/**
 * Returns the ApplicationDocuments of `application`, which tailors `source`: `resume`, and with a
 * cover letter also `letter` and `both`. The paper, by default that of `regionCode`, decides the
 * format of the letter's date.
 */
export function getDocuments(application, source, regionCode = null) {
  const tailored = tailorResume(application, source);
  const resume = { ...tailored.resume, paperSize: getPaperSize(source.resume, regionCode) };
  const blocks =
    application.sent?.letterBlocks ??
    buildLetterBlocks(application, { ...tailored, resume }, getToday());
  const createDocument = (kind, letter) => {
    const names = [tailored.resume.personal.name.trim(), kind, application.company.trim()];
    return {
      ...tailored,
      resume: { ...tailored.resume, title: joinNonEmpty(names, ' - ') },
      letter,
    };
  };
  return {
    resume: createDocument('Resume'),
    ...(blocks.length > 0 && {
      letter: createDocument('Cover letter', { blocks, includesResume: false }),
      both: createDocument('Application', { blocks, includesResume: true }),
    }),
  };
}
