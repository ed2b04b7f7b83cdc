import { useState } from 'react';
import { View } from 'react-native';

const PIXELS_PER_POINT = 96 / 72;

/** On screen, each page is one CSS column. On paper, the browser applies the margins. */
function createPageStyles({ width, height, margins: { top, right, bottom, left } }) {
  const marginValues = `${top}pt ${right}pt ${bottom}pt ${left}pt`;
  return `<style>
    @page { size: ${width}pt ${height}pt; margin: ${marginValues}; }
    @media screen {
      html {
        width: ${width}pt; height: ${height}pt; padding: ${marginValues}; overflow: hidden;
        column-width: ${width - left - right}pt; column-gap: ${left + right}pt; column-fill: auto;
      }
    }
  </style>`;
}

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

  const getPageCount = async (uri) => {
    const { html, width } = documents.get(uri);
    const frame = await loadFrame(html);
    const pageCount = Math.round(frame.contentDocument.documentElement.scrollWidth / width);
    frame.remove();
    return pageCount;
  };

  const Page = ({ uri, pageIndex, style }) => {
    const [viewWidth, setViewWidth] = useState(0);
    const { html, width, height } = documents.get(uri);
    const frameStyle = {
      position: 'absolute',
      width: width * (pageIndex + 1),
      height,
      border: 0,
      background: 'white',
      pointerEvents: 'none',
      transformOrigin: '0 0',
      transform: `scale(${viewWidth / width}) translateX(${-pageIndex * width}px)`,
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
    printer: { supportsPageRules: false, renderPdf, printPdf },
    pdfViewer: { getPageCount, Page },
  };
};
