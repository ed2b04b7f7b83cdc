import { createYielder, mapInSlices, startInSlices } from '../../../app/utils/timeSlices';

let elapsedMs;
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['performance'] });
  elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
});
afterEach(() => jest.restoreAllMocks());

/** Returns a mock that uses up a time slice in each call. */
const createSlowVisitor = () =>
  jest.fn((item) => {
    elapsedMs += 50;
    return item * 2;
  });

test('quick steps finish without a timer', async () => {
  expect(await mapInSlices([1, 2], (item) => item * 2)).toEqual([2, 4]);
});

test('a step after a full time slice waits for a later task', () => {
  const visitItem = createSlowVisitor();
  mapInSlices([1, 2], visitItem);
  expect(visitItem).toHaveBeenCalledTimes(1);
});

test('slow steps are all mapped, in order', async () => {
  const result = mapInSlices([1, 2, 3], createSlowVisitor());
  await jest.runAllTimersAsync();
  expect(await result).toEqual([2, 4, 6]);
});

test('an aborted signal cancels the task', async () => {
  const yieldIfDue = createYielder({ signal: { aborted: true } });
  await expect(mapInSlices([1], String, yieldIfDue)).rejects.toMatchObject({ code: 'cancelled' });
});

test('stopping skips the remaining items', async () => {
  const visitItem = jest.fn(() => stop());
  const stop = startInSlices([1, 2, 3], visitItem);
  await jest.runAllTimersAsync();
  expect(visitItem).toHaveBeenCalledTimes(1);
});
