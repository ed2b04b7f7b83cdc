import { addressBook } from './addressBook';
import { appearance } from './appearance';
import { brightness } from './brightness';
import { calendar } from './calendar';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { datePicker } from './datePicker';
import { device } from './device';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { fileSaver } from './fileSaver';
import { haptics } from './haptics';
import { imageManipulator } from './imageManipulator';
import { imagePicker } from './imagePicker';
import { imageProcessor } from './imageProcessor';
import { keepAwake } from './keepAwake';
import { linking } from './linking';
import { openedFiles } from './openedFiles';
import { pdfViewer } from './pdfViewer';
import { printer } from './printer';
import { screenReader } from './screenReader';
import { sharing } from './sharing';
import { createShortcuts } from './shortcuts';
import { createSplashScreen } from './splashScreen';
import { storage } from './storage';
import { textRecognizer } from './textRecognizer';
import { viewCapture } from './viewCapture';

export const createNativeServices = () => ({
  addressBook,
  appearance,
  brightness,
  calendar,
  camera,
  clipboard,
  datePicker,
  device,
  documentPicker,
  files,
  fileSaver,
  haptics,
  imageManipulator,
  imagePicker,
  imageProcessor,
  keepAwake,
  linking,
  openedFiles,
  pdfViewer,
  printer,
  screenReader,
  sharing,
  shortcuts: createShortcuts(),
  splashScreen: createSplashScreen(),
  storage,
  textRecognizer,
  viewCapture,
});
