/** Android rejects a URI with a character such as "[", which expo-file-system leaves unescaped. */
export const joinUri = (directoryUri, relativePath) =>
  directoryUri + relativePath.split('/').map(encodeURIComponent).join('/');

export const toFilePath = (fileUri) => decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
