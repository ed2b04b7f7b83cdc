import { createNativeError, turboModules } from './support/nativeModules';

import { Platform } from 'react-native';

import { files } from '../../app/services/files';
import { fileSaver } from '../../app/services/fileSaver';

const { saveDocument, writeDocuments } = turboModules.RNDocumentPicker;
// Android opens the dialog and writes in two calls. iOS does both in one.
const openDialog = Platform.select({ android: saveDocument, ios: writeDocuments });
const SOURCE_URI = files.getCacheUri('shared/Zoë CV.pdf');

const saveFile = () => fileSaver.saveFile(SOURCE_URI, { mimeType: 'application/pdf' });

beforeEach(() => {
  saveDocument.mockResolvedValue({ uri: 'content://downloads/document/1' });
  writeDocuments.mockResolvedValue([{ name: 'Renamed.pdf', error: null }]);
});

test('hands the dialog a URI to copy, with its decoded name', async () => {
  await saveFile();
  expect(openDialog).toHaveBeenCalledWith({
    sourceUris: [SOURCE_URI],
    fileName: 'Zoë CV.pdf',
    mimeType: 'application/pdf',
    copy: true,
  });
});

test('a finished write is saved, under the name that the user chose', async () => {
  expect(await saveFile()).toEqual({ status: 'saved', fileName: 'Renamed.pdf' });
});

test('a dismissed dialog is cancelled', async () => {
  openDialog.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
  expect(await saveFile()).toMatchObject({ status: 'cancelled' });
});

test('a write that resolves with an error is unknown', async () => {
  writeDocuments.mockResolvedValue([{ name: null, error: 'No output stream found' }]);
  expect(await saveFile()).toEqual({ status: 'unknown', fileName: 'Zoë CV.pdf' });
});

test('a failed write rejects', async () => {
  writeDocuments.mockRejectedValue(createNativeError('EUNSPECIFIED'));
  await expect(saveFile()).rejects.toThrow('EUNSPECIFIED');
});
