import { getCardCorners, renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_PHOTO } from '../../../dev/cards/sampleCard';
import { runCli } from '../../support/runCli';
import { expectCorners, SAMPLE_FIELDS, setUpScanning } from './scanSetup';

const LARGE_PHOTO = { ...SAMPLE_PHOTO, width: 2800, height: 1400, scale: 1, shadow: 0 };

const context = setUpScanning();
let photoPath;
let result;

beforeAll(async () => {
  photoPath = await context.writeFile(await renderCardPhoto(LARGE_PHOTO));
  result = runCli('scan', 'package.json', photoPath, 'missing.jpg');
});

test('prints one JSON line for each readable image', () => {
  expect(JSON.parse(result.stdout)).toMatchObject({
    file: photoPath,
    lines: expect.arrayContaining([expect.objectContaining({ text: 'Dana Reyes' })]),
    fields: SAMPLE_FIELDS,
    flaggedFields: expect.any(Array),
    isReady: expect.any(Boolean),
    durationMs: expect.any(Number),
  });
});

test('prints corners in source pixels when the photo is scaled down', () => {
  expectCorners(
    JSON.parse(result.stdout).corners,
    getCardCorners(LARGE_PHOTO),
    0.02 * LARGE_PHOTO.width,
  );
});

test('exits with 1 and names each file that it cannot read', () => {
  expect(result.status).toBe(1);
  expect(result.stderr).toMatch(/package\.json: This file isn’t a photo.*\nmissing\.jpg: No such/);
});
