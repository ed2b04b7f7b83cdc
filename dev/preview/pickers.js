/** Resolves to the chosen File objects, or to [] when the dialog is cancelled. */
const chooseFiles = (attributes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });

export const createPreviewPickers = ({ writeTemporaryFile }) => ({
  imagePicker: {
    pickImages: async ({ allowsMultiple = false } = {}) => {
      const images = await chooseFiles({ accept: 'image/*', multiple: allowsMultiple });
      return Promise.all(images.map(writeTemporaryFile));
    },
  },
  // No other app opens files with the preview.
  openedFiles: { subscribe: () => () => {} },
  documentPicker: {
    pickFile: async ({ checkSize } = {}) => {
      const [file] = await chooseFiles();
      if (!file) return null;
      checkSize?.(file.size);
      return { uri: await writeTemporaryFile(file), name: file.name };
    },
  },
});
