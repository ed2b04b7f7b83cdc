import { startCaptureQueue } from '../../../app/scanning/batch/captureQueue';
import { getBoxCorners } from '../../../app/scanning/geometry';
import { createAppStore } from '../../../app/store';
import { renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_CARD } from '../../../dev/cards/sampleCard';
import { createMemoryStorage } from '../../../dev/memoryStorage';
import { setUpScanning } from './scanSetup';

const context = setUpScanning();

const CENTERED_CARD = {
  card: SAMPLE_CARD,
  corners: getBoxCorners({ x: 320, y: 640, width: 560, height: 320 }),
};
// Its right side is outside the frame, so it gets no outline.
const NEIGHBOR = {
  card: SAMPLE_CARD,
  corners: getBoxCorners({ x: 700, y: 200, width: 560, height: 320 }),
};

/** Resolves to the status in which the queue leaves a photo of `placements`. */
async function getFinalStatus(placements) {
  const services = { ...context.services, storage: createMemoryStorage() };
  const store = createAppStore(services);
  await store.getState().load();
  const scene = { width: 1200, height: 1600, background: 'clutter', placements };
  const imageUri = await context.writeFile(await renderCardPhoto(scene));
  await store.getState().addCapture({ imageUri });
  let stopQueue;
  const status = await new Promise((resolve, reject) => {
    store.subscribe(
      ({ captures }) => captures[0].status !== 'queued' && resolve(captures[0].status),
    );
    stopQueue = startCaptureQueue({ store, services, onError: reject });
  });
  stopQueue();
  return status;
}

test('a centered card with an undetected neighbor waits for confirmation', async () => {
  expect(await getFinalStatus([CENTERED_CARD, NEIGHBOR])).toBe('outlined');
});

test('a centered card among clutter without text is read at once', async () => {
  expect(await getFinalStatus([CENTERED_CARD])).toBe('recognized');
});
