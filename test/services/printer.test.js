import { createNativeError, expoModules } from './support/nativeModules';

import { files } from '../../app/services/files';
import { printer } from '../../app/services/printer';
import { createCacheFile } from './support/cacheFiles';

const { print, printToFileAsync } = expoModules.ExpoPrint;
const DOCUMENT = {
  html: '<p>Text</p>',
  width: 595,
  height: 842,
};

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => ({ uri: await createCacheFile('Print/a.pdf') }));
});

test('renders at the page size, without the system font scale', async () => {
  await printer.renderPdf(DOCUMENT);
  expect(printToFileAsync).toHaveBeenCalledWith({ ...DOCUMENT, textZoom: 100 });
});

test('moves the PDF to the temporary directory', async () => {
  expect(await printer.renderPdf(DOCUMENT)).toEqual({ uri: files.getCacheUri('temporary/a.pdf') });
});

test('prints the given file', async () => {
  await printer.printPdf('file:///a.pdf');
  expect(print).toHaveBeenCalledWith({ uri: 'file:///a.pdf' });
});

test('a cancelled print is not an error', async () => {
  print.mockRejectedValueOnce(createNativeError('ERR_PRINT_INCOMPLETE'));
  await expect(printer.printPdf('file:///a.pdf')).resolves.toBeUndefined();
});

test('a failed print rejects', async () => {
  print.mockRejectedValueOnce(createNativeError('ERR_PRINTING_JOB_FAILED'));
  await expect(printer.printPdf('file:///a.pdf')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
