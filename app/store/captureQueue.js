import { createScanDraft } from '../scanning/scanDraft';

const RETRY_DELAY_MS = 30_000;

/** Returns the arguments of `updateCapture`, after its id, that store a reading of `photo`. */
export function createCaptureUpdate(
  photo,
  { cardImage, lines, fields, doubtfulFields, lineFields },
) {
  const { uri, width, height } = cardImage;
  return [
    {
      status: lines.length > 0 ? 'recognized' : 'failed',
      corners: photo.corners,
      scan: { cardSize: { width, height }, lines, fields, doubtfulFields, lineFields },
    },
    { photoUri: photo.imageUri, cardImageUri: uri },
  ];
}

/**
 * Reads the store's queued captures one at a time, now and whenever one is added. An unreadable
 * photo is marked as failed. A failed write goes to `onError` and is retried. Returns `stop`.
 */
export function startCaptureQueue({ store, cardScanner, files, onError }) {
  let isBusy = false;
  let isStopped = false;
  let continueTimer;

  async function readCapture(draft, capture) {
    const photo = await draft.preparePhoto(files.getDocumentUri(capture.photoUri));
    return createCaptureUpdate(photo, await draft.readCard(photo));
  }

  async function processCapture(capture) {
    const draft = createScanDraft({ cardScanner, files });
    try {
      const update = await readCapture(draft, capture).catch(() => [{ status: 'failed' }]);
      if (!isStopped) await store.getState().updateCapture(capture.id, ...update);
    } catch (error) {
      const isDiscarded = error.code === 'notFound';
      if (!isDiscarded) throw error;
    } finally {
      await draft.dispose();
    }
  }

  function continueQueue() {
    isBusy = false;
    processNextCapture();
  }

  function processNextCapture() {
    const capture = store.getState().captures.find(({ status }) => status === 'queued');
    if (!capture || isBusy || isStopped) return;
    isBusy = true;
    processCapture(capture).then(
      // The timer lets touches and rendering run between two cards.
      () => {
        continueTimer = setTimeout(continueQueue);
      },
      (error) => {
        onError(error);
        continueTimer = setTimeout(continueQueue, RETRY_DELAY_MS);
      },
    );
  }

  const unsubscribe = store.subscribe(processNextCapture);
  processNextCapture();
  return () => {
    isStopped = true;
    clearTimeout(continueTimer);
    unsubscribe();
  };
}
