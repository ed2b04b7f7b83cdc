import { processInChunks } from '../../../app/utils/processInChunks';

jest.useFakeTimers();

test('passes every item once, in chunks', () => {
  const chunks = [];

  processInChunks([1, 2, 3], 2, (chunk) => chunks.push(chunk));
  jest.runAllTimers();

  expect(chunks).toEqual([[1, 2], [3]]);
});

test('cancelling skips the remaining chunks', () => {
  const processChunk = jest.fn(() => cancel());
  const cancel = processInChunks([1, 2, 3], 1, processChunk);

  jest.runAllTimers();

  expect(processChunk).toHaveBeenCalledTimes(1);
});
