import { randomUUID } from 'node:crypto';

import { createFixedTextRecognizer } from '../../dev/fixedTextRecognizer';
import { createFakeCamera } from './camera';
import { fakeDatePicker } from './datePicker';
import {
  createFakeBrightness,
  createFakeKeepAwake,
  createFakeShortcuts,
  createFakeViewCapture,
} from './display';
import { createFakeFiles } from './files';
import { createFakeImageManipulator, createFakeImageProcessor } from './images';
import { createFakeDocumentPicker, createFakeImagePicker, createFakeOpenedFiles } from './pickers';
import { createFakePdfViewer, createFakePrinter } from './printer';
import { createFakeStorage } from './storage';
import {
  createFakeAddressBook,
  createFakeFileSaver,
  createFakeLinking,
  createFakeSharing,
} from './system';
import { createWriteFaults } from './writeFaults';

/** Every service as a fake. Pass the `storage` and `files` of an earlier call to restart an app. */
export const createFakeServices = (overrides = {}) => {
  const faults = createWriteFaults();
  const files = overrides.files ?? createFakeFiles({ faults });
  const createTemporaryUri = (extension) =>
    files.getCacheUri(`temporary/${randomUUID()}.${extension}`);
  const dependencies = { files, createTemporaryUri };

  return {
    storage: createFakeStorage({ faults }),
    files,
    fileSaver: createFakeFileSaver(dependencies),
    camera: createFakeCamera(dependencies),
    imagePicker: createFakeImagePicker(dependencies),
    documentPicker: createFakeDocumentPicker(dependencies),
    openedFiles: createFakeOpenedFiles(dependencies),
    imageManipulator: createFakeImageManipulator(dependencies),
    imageProcessor: createFakeImageProcessor(),
    textRecognizer: createFixedTextRecognizer(),
    addressBook: createFakeAddressBook(),
    printer: createFakePrinter(dependencies),
    pdfViewer: createFakePdfViewer(dependencies),
    sharing: createFakeSharing(dependencies),
    linking: createFakeLinking(),
    calendar: { openEventEditor: jest.fn(async () => {}) },
    clipboard: { copyText: jest.fn(async () => {}), readText: jest.fn(async () => '') },
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn(), signalImpact: jest.fn() },
    datePicker: fakeDatePicker,
    device: { createUuid: () => randomUUID(), getRegionCode: () => 'GB' },
    screenReader: { moveFocus: jest.fn() },
    appearance: {
      overrideScheme: jest.fn(),
      setLaunchScheme: jest.fn(async () => {}),
      setRootBackground: jest.fn(async () => {}),
    },
    brightness: createFakeBrightness(),
    keepAwake: createFakeKeepAwake(),
    shortcuts: createFakeShortcuts(),
    viewCapture: createFakeViewCapture(dependencies),
    splashScreen: { hide: jest.fn(async () => {}) },
    ...overrides,
  };
};
