import { expoModules } from './support/nativeModules';

import { files } from '../../app/services/files';
import { imagePicker } from '../../app/services/imagePicker';
import { createCacheFile } from './support/cacheFiles';

const CANCELLED = { canceled: true, assets: null };

describe('imagePicker', () => {
  const { launchImageLibraryAsync } = expoModules.ExponentImagePicker;

  test('asks for several images when allowed', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);
    await imagePicker.pickImages({ allowsMultiple: true });
    expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
    });
  });

  test('asks for the original file, which the picker copies without decoding', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);
    await imagePicker.pickImages();
    expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    });
  });

  test('moves the copies to the temporary directory', async () => {
    const uri = await createCacheFile('ImagePicker/a.heic');
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ type: 'image', uri }],
    });
    expect(await imagePicker.pickImages()).toEqual([files.getCacheUri('temporary/a.heic')]);
  });

  test('never hands out the URI of an original, which the caller would delete', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ type: null, uri: 'content://media/1' }],
    });
    expect(await imagePicker.pickImages()).toEqual([]);
  });

  test('resolves to an empty list when cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);
    expect(await imagePicker.pickImages()).toEqual([]);
  });
});
