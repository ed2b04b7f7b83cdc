import { useState } from 'react';
import { View } from 'react-native';

const PIXELS_PER_POINT = 96 / 72;

/** A browser cannot write a PDF, so the rendered file holds the HTML and an iframe shows it. */
export const createPreviewPrinter = ({ files, writeTemporaryFile }) => {
  const documents = new Map();

  const renderPdf = async ({ html, width, height }) => {
    const uri = await writeTemporaryFile(new Blob([html]));
    documents.set(uri, {
      html,
      width: width * PIXELS_PER_POINT,
      height: height * PIXELS_PER_POINT,
    });
    return { uri };
  };

  const printPdf = async (uri) => {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = await files.readText(uri);
    frame.onload = () => {
      frame.contentWindow.onafterprint = () => frame.remove();
      frame.contentWindow.print();
    };
    document.body.append(frame);
  };

  const Page = ({ uri, style, onLoad }) => {
    const [viewWidth, setViewWidth] = useState(0);
    const { html, width, height } = documents.get(uri);
    const frameStyle = {
      position: 'absolute',
      width,
      height,
      border: 0,
      background: 'white',
      pointerEvents: 'none',
      transformOrigin: '0 0',
      transform: `scale(${viewWidth / width})`,
    };
    return (
      <View style={style} onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}>
        <iframe title="Page" srcDoc={html} style={frameStyle} onLoad={() => onLoad?.()} />
      </View>
    );
  };

  return { printer: { renderPdf, printPdf }, pdfViewer: { getPageCount: async () => 1, Page } };
};
