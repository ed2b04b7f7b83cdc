import { useContext, useRef } from 'react';
import { StoreContext } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { listBatchCards } from '../../../scanning/batch/batchCards';
import { formatCount } from '../../../utils/text';

/**
 * Returns a function that queues temporary photos as captures at `event`, and deletes them. With
 * `isBack`, its one photo is the back of the latest card.
 */
export function useCaptureImport(event) {
  const { files } = useServices();
  const { showError } = useOverlays();
  const store = useContext(StoreContext);
  const { addCapture, updateSettings } = store.getState();
  const earlierImportRef = useRef(null);

  async function addBack(imageUri) {
    // The front may still be on its way into the store.
    await earlierImportRef.current;
    const frontId = listBatchCards(store.getState().captures).at(-1)?.id;
    return addCapture({ imageUri, event, frontId });
  }

  function addCaptures(imageUris, isBack) {
    if (isBack) return Promise.allSettled(imageUris.map(addBack));
    const isImported = imageUris.length > 1;
    // The progress only informs, so a failure to store it does not stop the photos.
    const storeProgress = (captureImport) =>
      isImported && Promise.allSettled([updateSettings({ captureImport })]);
    storeProgress({ totalCount: imageUris.length, addedCount: 0 });
    const additions = imageUris.map((imageUri) => addCapture({ imageUri, event, isImported }));
    storeProgress(null);
    return Promise.allSettled(additions);
  }

  return async (imageUris, { isBack }) => {
    earlierImportRef.current = addCaptures(imageUris, isBack);
    const failures = (await earlierImportRef.current).filter(({ status }) => status === 'rejected');
    if (failures.length > 0) {
      showError(
        `${formatCount(failures.length, 'photo')} not added. ${failures[0].reason.message}`,
      );
    }
    // A file that cannot be removed now is removed at the next start.
    await Promise.allSettled(imageUris.map((uri) => files.remove(uri)));
  };
}
