import { expoModules } from './support/nativeModules';

import { files } from '../../app/services/files';
import { imageManipulator } from '../../app/services/imageManipulator';
import { createCacheFile } from './support/cacheFiles';

/** A native context that tracks the image size through its transformations. */
const mockContext = (sourceSize) => {
  let size = sourceSize;
  const saveAsync = jest.fn(async () => ({
    uri: await createCacheFile('ImageManipulator/a.jpg'),
    ...size,
  }));
  const releaseImage = jest.fn();
  const setSize = ({ width, height }) => {
    size = { width, height };
  };
  const context = {
    resize: jest.fn(setSize),
    rotate: jest.fn(() => setSize({ width: size.height, height: size.width })),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: releaseImage })),
    release: jest.fn(),
  };
  expoModules.ExpoImageManipulator.manipulate.mockReturnValue(context);
  return { context, saveAsync, releaseImage };
};

const transformPhoto = (options) => imageManipulator.transformImage('file:///photo.heic', options);

test('scales the long side down to maxSide', async () => {
  mockContext({ width: 3000, height: 4000 });
  expect(await transformPhoto({ maxSide: 2000 })).toEqual({
    uri: files.getCacheUri('temporary/a.jpg'),
    width: 1500,
    height: 2000,
  });
});

test('never scales up', async () => {
  const { context } = mockContext({ width: 300, height: 400 });
  await transformPhoto({ maxSide: 2000 });
  expect(context.resize).not.toHaveBeenCalled();
});

test('scales, then rotates', async () => {
  mockContext({ width: 3000, height: 4000 });
  expect(await transformPhoto({ maxSide: 1000, rotation: 90 })).toMatchObject({
    width: 1000,
    height: 750,
  });
});

test('saves a JPEG of the given quality', async () => {
  const { saveAsync } = mockContext({ width: 300, height: 400 });
  await transformPhoto({ quality: 0.7 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('releases every rendered bitmap', async () => {
  const { context, releaseImage } = mockContext({ width: 300, height: 400 });
  await transformPhoto();
  expect(releaseImage).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
});

test('rejects an undecodable file and releases its context', async () => {
  const { context } = mockContext({ width: 0, height: 0 });
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(transformPhoto()).rejects.toThrow('Could not load the image');
  expect(context.release).toHaveBeenCalledTimes(1);
});
