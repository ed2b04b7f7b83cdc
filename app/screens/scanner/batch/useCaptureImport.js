import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { formatCount } from '../../../utils/text';

/** Returns a function that queues temporary photos as captures at `event`, and deletes them. */
export function useCaptureImport(event) {
  const { files } = useServices();
  const { showError } = useOverlays();
  const addCapture = useAppStore((state) => state.addCapture);

  return async (imageUris) => {
    const results = await Promise.allSettled(
      imageUris.map((imageUri) => addCapture({ imageUri, event })),
    );
    const failures = results.filter(({ status }) => status === 'rejected');
    if (failures.length > 0) {
      showError(
        `${formatCount(failures.length, 'photo')} not added. ${failures[0].reason.message}`,
      );
    }
    // A file that cannot be removed now is removed at the next start.
    await Promise.allSettled(imageUris.map((uri) => files.remove(uri)));
  };
}
