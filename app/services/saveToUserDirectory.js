import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { joinUri } from './fileUris';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

const pickDirectory = async () => {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
};

const findUnusedName = (directory, fileName) => {
  const { name, ext } = Paths.parse(fileName);
  let candidate = fileName;
  for (let number = 1; new File(joinUri(directory.uri, candidate)).exists; number += 1) {
    candidate = `${name} (${number})${ext}`;
  }
  return candidate;
};

/** Copies `uri` to a directory that the user picks. Resolves to false when they cancel. */
export const saveToUserDirectory = async (uri, { fileName, mimeType }) => {
  const bytes = await new File(uri).bytes();
  const directory = await pickDirectory();
  if (!directory) return false;
  // Android numbers a duplicate name itself; iOS rejects it.
  const unusedName = Platform.OS === 'ios' ? findUnusedName(directory, fileName) : fileName;
  await directory.createFile(unusedName, mimeType).write(bytes);
  return true;
};
