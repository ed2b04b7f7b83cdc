const getDirectoryPrefix = (uri) => (uri.endsWith('/') ? uri : `${uri}/`);

/** The members of `fileUris` that equal `uri` or are inside the directory `uri`. */
export const findSubtreeUris = (fileUris, uri) => {
  const prefix = getDirectoryPrefix(uri);
  return [...fileUris].filter((fileUri) => fileUri === uri || fileUri.startsWith(prefix));
};

/** The names of the files and directories directly inside `directoryUri`. */
export const listChildNames = (fileUris, directoryUri) => {
  const prefix = getDirectoryPrefix(directoryUri);
  const names = findSubtreeUris(fileUris, prefix).map(
    (fileUri) => fileUri.slice(prefix.length).split('/')[0],
  );
  return [...new Set(names)];
};
