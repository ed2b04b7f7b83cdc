import { randomUUID } from 'node:crypto';

import {
  canRetryCapture,
  retryCaptures,
  startCaptureQueue,
} from '../../../app/scanning/batch/captureQueue';
import { saveReadyCaptures } from '../../../app/scanning/batch/readyCaptures';
import { createFakeImageManipulator } from '../../fakes/images';
import { createPeopleScanning, encodePersonPhotos } from '../../fakes/peopleScanning';
import { buildScan } from '../../fixtures/scans';
import { createDeferred } from '../../support/createDeferred';
import { buildBackup, createTestStore } from '../../support/testStore';

const EVENT = { metAt: 'Harbour Summit', metOn: '2026-10-13', tagIds: [] };

let app;
let stopQueue;
let onError;

beforeEach(async () => {
  app = await createTestStore();
  onError = jest.fn();
});
afterEach(() => stopQueue?.());

function startQueue(overrides) {
  stopQueue?.();
  const { files } = app;
  const createTemporaryUri = () => files.getCacheUri(`temporary/${randomUUID()}.jpg`);
  const services = {
    files,
    device: { createUuid: randomUUID },
    imageManipulator: createFakeImageManipulator({ files, createTemporaryUri }),
    ...createPeopleScanning(),
    ...overrides,
  };
  stopQueue = startCaptureQueue({ store: app, services, onError });
}

/** Starts a queue whose recognizer waits for `resume`. `started` resolves when it is called. */
function startPausedQueue() {
  const { imageProcessor, textRecognizer } = createPeopleScanning();
  const [start, pause] = [createDeferred(), createDeferred()];
  async function recognize(view) {
    start.resolve();
    await pause.promise;
    return textRecognizer.recognize(view);
  }
  startQueue({ imageProcessor, textRecognizer: { recognize } });
  return { started: start.promise, resume: pause.resolve };
}

async function addCapture(event = EVENT) {
  const imageUri = app.files.getCacheUri('temporary/source.jpg');
  await app.files.writeBytes(imageUri, encodePersonPhotos(1)[0]);
  return app.actions.addCapture({ imageUri, event });
}

const waitForEmptyQueue = () =>
  new Promise((resolve) => {
    app.subscribe(
      ({ captures }) => captures.every(({ status }) => status !== 'queued') && resolve(),
    );
  });

describe('during a reading', () => {
  test('a discard that is still being written is no error', async () => {
    const capture = await addCapture();
    await addCapture();
    const { started, resume } = startPausedQueue();
    await started;
    const write = createDeferred();
    for (const name of ['setItems', 'removeItems']) {
      const writeItems = app.storage[name];
      app.storage[name] = (items) => write.promise.then(() => writeItems(items));
    }

    app.actions.deleteCaptures([capture.id]);
    setTimeout(write.resolve);
    resume();
    await waitForEmptyQueue();

    expect(onError).not.toHaveBeenCalled();
  });

  test('a deleted tag does not return to the capture', async () => {
    const tag = await app.actions.saveTag({ name: 'Investor', color: '#16A34A' });
    await addCapture({ ...EVENT, tagIds: [tag.id] });
    const { started, resume } = startPausedQueue();
    await started;

    await app.actions.deleteTag(tag.id);
    resume();
    await waitForEmptyQueue();

    expect(app.getState().captures[0].event.tagIds).toEqual([]);
  });

  test('a restore keeps the capture', async () => {
    await addCapture();
    const { started, resume } = startPausedQueue();
    await started;

    await app.replaceWithFile(buildBackup());
    resume();
    await waitForEmptyQueue();

    expect(app.getState().captures).toMatchObject([{ status: 'recognized', event: EVENT }]);
  });
});

test('every photo is located before the next one is read', async () => {
  await addCapture();
  await addCapture();

  await startPausedQueue().started;

  expect(app.getState().captures[1].corners).toHaveLength(4);
});

/** Starts a queue that never returns from converting a photo, as if that had ended the process. */
const crashWhileConverting = () =>
  new Promise((resolve) => {
    const transformImage = () => {
      resolve();
      return createDeferred().promise;
    };
    startQueue({ imageManipulator: { transformImage } });
  });

describe.each([
  ['converting', crashWhileConverting],
  ['recognizing', () => startPausedQueue().started],
])('a photo that ends the process while %s', (_, crashQueue) => {
  async function launchAfterCrashes(crashCount) {
    await addCapture();
    for (let count = 0; count < crashCount; count += 1) {
      await crashQueue();
      stopQueue();
      await app.actions.load();
    }
    startQueue();
    await waitForEmptyQueue();
    return app.getState().captures;
  }

  test('is read at the second launch', async () => {
    expect(await launchAfterCrashes(1)).toMatchObject([{ status: 'recognized' }]);
  });

  test('is not read a third time', async () => {
    expect(await launchAfterCrashes(2)).toMatchObject([
      { status: 'failed', failure: { reason: 'interrupted' } },
    ]);
  });

  test('is read again on request', async () => {
    const captures = await launchAfterCrashes(2);

    await retryCaptures(app, captures.filter(canRetryCapture));
    await waitForEmptyQueue();

    expect(app.getState().captures).toMatchObject([{ status: 'recognized' }]);
  });
});

test('saving the ready captures skips one that was discarded meanwhile', async () => {
  const captureIds = [(await addCapture()).id, (await addCapture()).id];
  startQueue();
  await waitForEmptyQueue();
  await app.actions.deleteCaptures([captureIds[0]]);

  const { savedCount } = await saveReadyCaptures(app, captureIds);

  expect(savedCount).toBe(1);
});

test('a scan keeps its flags and readiness after a restart', async () => {
  const { id } = await addCapture();
  const fieldEvidence = {
    jobTitle: { reason: 'misread', lineIndexes: [0], alternatives: ['CEO'] },
  };
  const scan = buildScan({ fields: { jobTitle: 'CE0' }, fieldEvidence, omission: 'cutOff' });
  await app.actions.updateCapture(id, { status: 'recognized', scan });

  const [capture] = (await app.restart()).getState().captures;

  expect(capture.scan).toMatchObject({
    flaggedFields: ['jobTitle'],
    isReady: false,
    omission: 'cutOff',
    fieldEvidence,
  });
});
