import { View } from 'react-native';

/** A fake PDF file holds its HTML. Concurrent renders fail, as they do on Android. */
export const createFakePrinter = ({ files, createTemporaryUri }) => {
  const renderedDocuments = [];
  const printedFiles = [];
  let isRendering = false;

  return {
    renderedDocuments,
    printedFiles,
    renderPdf: async (resumeDocument) => {
      if (isRendering) throw new Error('Another PDF is being rendered');
      isRendering = true;
      try {
        const uri = createTemporaryUri('pdf');
        await files.writeText(uri, resumeDocument.html);
        renderedDocuments.push({ ...resumeDocument, uri });
        return { uri };
      } finally {
        isRendering = false;
      }
    },
    printPdf: async (uri) => {
      printedFiles.push({ uri, text: await files.readText(uri) });
    },
  };
};

const Page = (props) => <View testID="pdf-page" {...props} />;

export const createFakePdfViewer = ({ files }) => ({
  Page,
  getPageCount: async (uri) => {
    const html = await files.readText(uri);
    return html.split('class="page"').length - 1;
  },
});
