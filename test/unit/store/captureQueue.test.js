import { startCaptureQueue } from '../../../app/store/captureQueue';
import { saveReadyCaptures } from '../../../app/store/readyCaptures';
import { createDeferred } from '../../support/createDeferred';
import { buildBackup, createTestStore } from '../../support/testStore';

const EVENT = { metAt: 'Harbour Summit', metOn: '2026-10-13', tagIds: [] };
const CORNERS = [
  [0, 0],
  [350, 0],
  [350, 200],
  [0, 200],
];
const LINE = { text: 'Dana Reyes', box: { x: 0, y: 0, width: 90, height: 20 }, confidence: 1 };

let stopQueue;
afterEach(() => stopQueue());

/** Starts a queue whose scanner waits for `reading` before it reads a card. */
async function startQueue() {
  const testStore = await createTestStore();
  const { files, getState, subscribe, writeImage } = testStore;
  const [reading, onError] = [createDeferred(), jest.fn()];
  const cardScanner = {
    preparePhoto: async () => ({ imageUri: await writeImage('photo'), corners: CORNERS }),
    readCard: async () => {
      await reading.promise;
      return {
        cardImage: { uri: await writeImage('card'), width: 350, height: 200 },
        lines: [LINE],
        fields: { fullName: LINE.text },
        doubtfulFields: [],
        lineFields: ['fullName'],
      };
    },
  };
  stopQueue = startCaptureQueue({ store: { getState, subscribe }, cardScanner, files, onError });

  const addCapture = async (event = EVENT) =>
    getState().addCapture({ imageUri: await writeImage('source'), event });
  const finishReading = () =>
    new Promise((resolve) => {
      subscribe(({ captures }) => captures.every(({ status }) => status !== 'queued') && resolve());
      reading.resolve();
    });
  return { ...testStore, addCapture, finishReading, onError };
}

test('a discard that is still being written when the reading ends is no error', async () => {
  const { actions, storage, addCapture, finishReading, onError } = await startQueue();
  const capture = await addCapture();
  await addCapture();
  const write = createDeferred();
  for (const name of ['setItems', 'removeItems']) {
    const writeItems = storage[name];
    storage[name] = (items) => write.promise.then(() => writeItems(items));
  }

  actions.deleteCaptures([capture.id]);
  setTimeout(write.resolve);
  await finishReading();

  expect(onError).not.toHaveBeenCalled();
});

test('a tag deleted during the reading does not return to the capture', async () => {
  const { actions, getState, addCapture, finishReading } = await startQueue();
  const tag = await actions.saveTag({ name: 'Investor', color: '#16A34A' });
  await addCapture({ ...EVENT, tagIds: [tag.id] });

  await actions.deleteTag(tag.id);
  await finishReading();

  expect(getState().captures[0].event.tagIds).toEqual([]);
});

test('a restore during the reading keeps the capture', async () => {
  const { getState, addCapture, finishReading, replaceWithFile } = await startQueue();
  await addCapture();

  await replaceWithFile(buildBackup());
  await finishReading();

  expect(getState().captures).toMatchObject([{ status: 'recognized', event: EVENT }]);
});

test('saving the ready captures passes over one that was discarded meanwhile', async () => {
  const { actions, getState, addCapture, finishReading } = await startQueue();
  const captureIds = [(await addCapture()).id, (await addCapture()).id];
  await finishReading();
  await actions.deleteCaptures([captureIds[0]]);

  const { savedCount } = await saveReadyCaptures({ getState }, captureIds);

  expect(savedCount).toBe(1);
});
