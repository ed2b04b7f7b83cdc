import { hasContent } from '../readCard';
import { createScanDraft } from '../scanDraft';

const RETRY_DELAY_MS = 30_000;
const MAX_ATTEMPT_COUNT = 2;

/** Returns the changes to a capture that store `reading`, apart from its card image. */
export function toCaptureChanges({ cardImage, recognitionError, ...reading }) {
  return {
    status: hasContent(reading) ? 'recognized' : 'failed',
    cardCount: 1,
    failure: recognitionError ? { reason: 'recognizer', message: recognitionError } : null,
    scan: { ...reading, cardSize: { width: cardImage.width, height: cardImage.height } },
  };
}

/** True if `capture` failed for a reason other than a photo without text. */
export const canRetryCapture = ({ status, failure, scan }) =>
  status === 'failed' && (failure !== null || scan === null);

export async function retryCaptures(store, captures) {
  for (const { id } of captures) {
    await store.getState().updateCapture(id, { status: 'queued', failure: null, attemptCount: 0 });
  }
}

async function locateCapture(draft, capture) {
  const photo = await draft.openCapture(capture);
  const needsConfirmation =
    photo.groupOutlines.length > 0 ||
    photo.mayHaveOtherCards ||
    (await draft.hasTextAroundCard(photo));
  if (needsConfirmation) {
    return {
      changes: { status: 'outlined', cardCount: Math.max(1, photo.groupOutlines.length) },
      imageUris: { cardImageUri: await draft.writeThumbnail(photo) },
    };
  }
  return {
    changes: {
      corners: photo.corners,
      hasWeakOutline: photo.hasWeakOutline,
      photoDefect: photo.defect,
    },
    imageUris: { photoUri: photo.imageUri },
  };
}

async function readCapture(draft, capture) {
  const photo = await draft.openCapture(capture);
  const reading = await draft.readCard({ ...photo, hasWeakOutline: capture.hasWeakOutline });
  return { changes: toCaptureChanges(reading), imageUris: { cardImageUri: reading.cardImage.uri } };
}

const createFailure = (reason, message = '') => ({
  status: 'failed',
  failure: { reason, message },
});

/** Locating comes first, so that a blurred photo is reported while the user still holds the card. */
function selectNextCapture(captures) {
  const queuedCaptures = captures.filter(({ status }) => status === 'queued');
  return queuedCaptures.find(({ corners }) => corners === null) ?? queuedCaptures[0];
}

/**
 * Takes the store's queued captures through two steps, locating the card and reading it, one step
 * at a time. A photo that may show several cards is left for the user to confirm. A failed write
 * goes to `onError` and is retried. Returns `stop`.
 */
export function startCaptureQueue({ store, services, onError }) {
  const { updateCapture } = store.getState();
  // Attempts of this process that did not end it, although their result could not be stored.
  const survivedAttemptIds = new Set();
  let isBusy = false;
  let isStopped = false;
  let continueTimer;

  async function runNextStep(capture) {
    const draft = createScanDraft(services);
    const runStep = capture.corners === null ? locateCapture : readCapture;
    try {
      const { changes, imageUris } = await runStep(draft, capture).catch((error) => ({
        changes: createFailure('photo', error.message),
      }));
      if (isStopped) return;
      await updateCapture(capture.id, { ...changes, attemptCount: 0 }, imageUris);
    } finally {
      await draft.dispose();
    }
  }

  /** Stores each attempt first. Otherwise a photo that ends the process would do so at every launch. */
  async function processCapture(capture) {
    const { id, attemptCount } = capture;
    if (!survivedAttemptIds.has(id)) {
      if (attemptCount >= MAX_ATTEMPT_COUNT) {
        await updateCapture(id, createFailure('interrupted'));
        return;
      }
      await updateCapture(id, { attemptCount: attemptCount + 1 });
    }
    survivedAttemptIds.add(id);
    await runNextStep(capture);
    survivedAttemptIds.delete(id);
  }

  function continueAfter(delayMs) {
    continueTimer = setTimeout(() => {
      isBusy = false;
      processNextCapture();
    }, delayMs);
  }

  function handleWriteError(error) {
    const isDiscarded = error.code === 'notFound';
    if (!isDiscarded) onError(error);
    continueAfter(isDiscarded ? 0 : RETRY_DELAY_MS);
  }

  function processNextCapture() {
    if (isBusy || isStopped) return;
    const capture = selectNextCapture(store.getState().captures);
    if (!capture) return;
    isBusy = true;
    // The timer lets touches and rendering run between two steps.
    processCapture(capture).then(() => continueAfter(0), handleWriteError);
  }

  const unsubscribe = store.subscribe(processNextCapture);
  processNextCapture();
  return () => {
    isStopped = true;
    clearTimeout(continueTimer);
    unsubscribe();
  };
}
