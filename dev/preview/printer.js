import { useState } from 'react';
import { View } from 'react-native';

const PIXELS_PER_POINT = 96 / 72;

/** On screen, the pages follow each other at the paper's height. */
const createPageStyles = ({ width, height }) => `<style>
  @page { size: ${width}pt ${height}pt; }
  @media screen { html { overflow: hidden; } .page { height: ${height}pt; } }
</style>`;

/** Resolves to an invisible iframe that shows `html` with its fonts loaded. */
async function loadFrame(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  Object.assign(frame.style, { position: 'fixed', top: 0, visibility: 'hidden' });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await Promise.all([...frame.contentDocument.fonts].map((font) => font.load()));
  return frame;
}

/** A browser cannot write a PDF, so the rendered file holds the HTML and an iframe shows it. */
export const createPreviewPrinter = ({ files, writeTemporaryFile }) => {
  const documents = new Map();

  const renderPdf = async (resumeDocument) => {
    const html = resumeDocument.html.replace(
      '</head>',
      `${createPageStyles(resumeDocument)}</head>`,
    );
    const uri = await writeTemporaryFile(new Blob([html]));
    documents.set(uri, {
      html,
      width: resumeDocument.width * PIXELS_PER_POINT,
      height: resumeDocument.height * PIXELS_PER_POINT,
    });
    return { uri };
  };

  const printPdf = async (uri) => {
    const frame = await loadFrame(await files.readText(uri));
    frame.contentWindow.onafterprint = () => frame.remove();
    frame.contentWindow.print();
  };

  const getPageCount = async (uri) =>
    new DOMParser().parseFromString(documents.get(uri).html, 'text/html').body.childElementCount;

  const Page = ({ uri, pageIndex, style }) => {
    const [viewWidth, setViewWidth] = useState(0);
    const { html, width, height } = documents.get(uri);
    const frameStyle = {
      position: 'absolute',
      width,
      height: height * (pageIndex + 1),
      border: 0,
      background: 'white',
      pointerEvents: 'none',
      transformOrigin: '0 0',
      transform: `scale(${viewWidth / width}) translateY(${-pageIndex * height}px)`,
    };
    return (
      <View
        style={[style, { overflow: 'hidden' }]}
        onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
      >
        <iframe inert title="Page" srcDoc={html} style={frameStyle} />
      </View>
    );
  };

  return {
    printer: { renderPdf, printPdf },
    pdfViewer: { getPageCount, Page },
  };
};
