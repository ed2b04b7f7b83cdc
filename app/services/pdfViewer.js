import { PdfUtil } from 'react-native-pdf-light';

import { toFilePath } from './fileUris';
import PdfPage from './PdfPage';

export const pdfViewer = {
  getPageCount: (uri) => PdfUtil.getPageCount(toFilePath(uri)),
  Page: PdfPage,
};
