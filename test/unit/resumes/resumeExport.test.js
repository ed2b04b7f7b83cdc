import { getPaperSize } from '../../../app/resumes/paperSizes';
import { getExportFileName, getMissingExportField } from '../../../app/resumes/resumeExport';
import { buildResume } from '../../fixtures/factories';

afterEach(() => jest.useRealTimers());

test('names the file after a safe title and the local date', () => {
  jest.useFakeTimers({ now: new Date(2026, 9, 15, 23, 59) });
  expect(getExportFileName(buildResume({ title: 'UX/UI: Zürich' }), 'pdf')).toBe(
    'UX-UI- Zürich-2026-10-15.pdf',
  );
});

test.each([
  [{ personal: { name: ' ' } }, 'name'],
  [{ title: '' }, 'title'],
  [{}, null],
])('reports the missing field of %j as %s', (values, expected) => {
  expect(getMissingExportField(buildResume(values))).toBe(expected);
});

test.each([
  [null, 'US', 'letter'],
  [null, 'DE', 'a4'],
  [null, null, 'a4'],
  ['a4', 'US', 'a4'],
])('paper size %s in region %s is %s', (paperSize, regionCode, expected) => {
  expect(getPaperSize({ paperSize }, regionCode)).toBe(expected);
});
