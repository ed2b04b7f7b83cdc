import { toBlob } from 'html-to-image';

import { device } from '../../app/services/device';
import { getFileName } from '../../app/utils/fileNames';
import { createFixedTextRecognizer } from '../fixedTextRecognizer';
import { createSimulatedPermission } from '../simulatedPermission';
import { createPreviewCamera } from './camera';
import DateInput from './DateInput';
import { createPreviewFiles } from './files';
import { createPreviewPickers } from './pickers';
import { createPreviewPrinter } from './printer';
import { createPreviewScanning } from './scanning';
import { createPreviewStorage } from './storage';

const noop = async () => {};

const downloadBlob = (blob, fileName) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
};

const createAddressBook = (permissionStatus) => {
  const addedContacts = [];
  return {
    ...createSimulatedPermission(permissionStatus),
    addedContacts,
    addContact: async (record) => {
      addedContacts.push(record);
    },
  };
};

/**
 * Every service as a browser stand-in. A permission is 'granted', 'denied' or 'undetermined';
 * `recognizer` is 'real' or 'fixed'.
 */
export const createPreviewServices = async ({
  cameraPermission,
  contactsPermission,
  recognizer = 'real',
} = {}) => {
  const files = await createPreviewFiles();

  const writeTemporaryFile = async (blob) => {
    const uri = files.getCacheUri(`temporary/${device.createUuid()}`);
    await files.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
    return uri;
  };

  const { printer, pdfViewer } = createPreviewPrinter({ files, writeTemporaryFile });

  // A rendered "PDF" holds HTML here. The browser's print dialog can save it as a real one.
  const saveFile = async (uri, { mimeType }) => {
    const fileName = getFileName(uri);
    if (mimeType === 'application/pdf') await printer.printPdf(uri);
    else downloadBlob(new Blob([await files.readBytes(uri)], { type: mimeType }), fileName);
    return { status: 'saved', fileName };
  };

  return {
    storage: createPreviewStorage(),
    files,
    fileSaver: { saveFile },
    camera: createPreviewCamera({
      permission: createSimulatedPermission(cameraPermission),
      writeTemporaryFile,
    }),
    ...createPreviewPickers({ writeTemporaryFile }),
    ...createPreviewScanning({ files, createUuid: device.createUuid }),
    ...(recognizer === 'fixed' && { textRecognizer: createFixedTextRecognizer() }),
    printer,
    pdfViewer,
    addressBook: createAddressBook(contactsPermission),
    sharing: { shareFile: saveFile },
    linking: {
      openUrl: noop,
      openSettings: noop,
      getMapsUrl: (address) => `geo:0,0?q=${encodeURIComponent(address)}`,
    },
    calendar: { openEventEditor: noop },
    clipboard: {
      copyText: (text) => navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText(),
    },
    haptics: { signalSelection: noop, signalSuccess: noop, signalImpact: noop },
    datePicker: { Calendar: DateInput },
    device,
    screenReader: { moveFocus: noop },
    appearance: {
      overrideScheme: (scheme) => {
        document.documentElement.style.colorScheme = scheme ?? 'light dark';
      },
      setLaunchScheme: noop,
      setRootBackground: async (color) => {
        document.getElementById('root').style.backgroundColor = color;
      },
    },
    brightness: { getLevel: async () => 1, setLevel: noop, restoreLevel: noop },
    keepAwake: { activate: noop, deactivate: noop },
    shortcuts: { setItems: noop, subscribe: () => () => {} },
    viewCapture: { capturePng: async (element) => writeTemporaryFile(await toBlob(element)) },
    splashScreen: { hide: noop },
  };
};
