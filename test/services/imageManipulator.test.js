import { expoModules } from './support/nativeModules';

import { files } from '../../app/services/files';
import { imageManipulator } from '../../app/services/imageManipulator';
import { createCacheFile } from './support/cacheFiles';

const SIZE = { width: 1500, height: 2000 };
const expoImage = expoModules.ExpoImage;
const { manipulate } = expoModules.ExpoImageManipulator;
const source = { release: jest.fn() };
const renderedImage = {
  saveAsync: jest.fn(async () => ({ uri: await createCacheFile('Manipulator/a.jpg'), ...SIZE })),
  release: jest.fn(),
};
const context = {
  rotate: jest.fn(),
  renderAsync: jest.fn(async () => renderedImage),
  release: jest.fn(),
};

beforeEach(() => {
  expoImage.loadAsync.mockResolvedValue(source);
  manipulate.mockReturnValue(context);
});

const transformPhoto = (options) =>
  imageManipulator.transformImage('file:///photo.heic', { maxSide: 2000, ...options });

test('resolves to a temporary file and its size', async () => {
  expect(await transformPhoto()).toEqual({ uri: files.getCacheUri('temporary/a.jpg'), ...SIZE });
});

test('downsamples to maxSide while decoding', async () => {
  await transformPhoto();
  expect(expoImage.loadAsync).toHaveBeenCalledWith(
    { uri: 'file:///photo.heic' },
    { maxWidth: 2000, maxHeight: 2000 },
  );
});

test('gives the manipulator the downsampled image, never the URI', async () => {
  await transformPhoto();
  expect(manipulate.mock.calls).toEqual([[source]]);
});

test('leaves no copy in the disk cache', async () => {
  await transformPhoto();
  expect(expoImage.clearDiskCache).toHaveBeenCalled();
});

test('rotates', async () => {
  await transformPhoto({ rotation: 90 });
  expect(context.rotate).toHaveBeenCalledWith(90);
});

test('saves a JPEG of the given quality', async () => {
  await transformPhoto({ quality: 0.7 });
  expect(renderedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('rejects an undecodable file', async () => {
  expoImage.loadAsync.mockRejectedValue(new Error('Failed to load an image'));
  await expect(transformPhoto()).rejects.toThrow('Failed to load an image');
});

test('releases every native object when saving fails', async () => {
  renderedImage.saveAsync.mockRejectedValueOnce(new Error('Disk full'));
  await expect(transformPhoto()).rejects.toThrow('Disk full');
  for (const { release } of [source, context, renderedImage]) {
    expect(release).toHaveBeenCalledTimes(1);
  }
});
