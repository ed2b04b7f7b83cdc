import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { createFileName } from '../../../app/utils/fileNames';

test.each([
  ['Zürich', 'Zürich.vcf'],
  ['../../secret', 'secret.vcf'],
  ['', 'Untitled.vcf'],
])('the stem %j gives %s', (stem, expectedName) => {
  expect(createFileName(stem, 'vcf')).toBe(expectedName);
});

test('keeps a title of 80 characters whole', () => {
  const title = 'é'.repeat(80);

  expect(createFileName(title, 'pdf')).toBe(`${title}.pdf`);
});

test('any stem gives one visible file name within the length limit', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.fullUnicodeString({ maxLength: 300, size: 'max' })),
      (stem) => {
        const fileName = createFileName(stem, 'pdf', '-2026-10-13');
        expect(fileName).toMatch(/^[^./\\:%#?][^/\\:%#?]*\.pdf$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      },
    ),
    { seed: 1 },
  );
});
