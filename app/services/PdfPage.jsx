import { PdfView } from 'react-native-pdf-light';

import { toFilePath } from './fileUris';

const PdfPage = ({ uri, pageIndex, style, onError }) => (
  <PdfView
    source={toFilePath(uri)}
    page={pageIndex}
    style={style}
    onError={({ message }) => onError?.(new Error(message))}
  />
);

export default PdfPage;
