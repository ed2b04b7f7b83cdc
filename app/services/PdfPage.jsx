import { PdfView } from 'react-native-pdf-light';

import { toFilePath } from './fileUris';

const PdfPage = ({ uri, pageIndex, style, onLoad, onError }) => (
  <PdfView
    source={toFilePath(uri)}
    page={pageIndex}
    style={style}
    onLoadComplete={() => onLoad?.()}
    onError={({ message }) => onError?.(new Error(message))}
  />
);

export default PdfPage;
