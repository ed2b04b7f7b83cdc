import { errorCodes } from '@react-native-documents/picker';

/** Resolves to the one document that a system dialog returns, or to null when the user cancels. */
export async function awaitDocument(dialogPromise) {
  try {
    const [document] = await dialogPromise;
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
