import { createFixedTextRecognizer } from '../../dev/fixedTextRecognizer';
import { createDeferred } from '../support/createDeferred';
import { createFakeImageProcessor, encodeFakeImage } from './images';

// The width of a photo encodes the index of the person on it.
const FIRST_PHOTO_WIDTH = 1200;
const GIVEN_NAMES = [
  'Anna',
  'David',
  'Maria',
  'James',
  'Laura',
  'Peter',
  'Sarah',
  'Thomas',
  'Emma',
  'Daniel',
];
const FAMILY_NAMES = ['Smith', 'Garcia', 'Miller', 'Novak', 'Rossi', 'Brown'];

/** Returns fake photos of the cards of up to 60 different people, starting with Anna Smith. */
export const encodePersonPhotos = (count) =>
  Array.from({ length: count }, (_, index) =>
    encodeFakeImage({ width: FIRST_PHOTO_WIDTH + index }),
  );

function createCardLines(personIndex) {
  const givenName = GIVEN_NAMES[personIndex % GIVEN_NAMES.length];
  const familyName = FAMILY_NAMES[Math.floor(personIndex / GIVEN_NAMES.length)];
  return [
    { text: `${givenName} ${familyName}`, top: 0.15, height: 0.12 },
    { text: 'Sales Manager', top: 0.32, height: 0.06 },
    { text: 'Northwind Ltd', top: 0.5, height: 0.06 },
    { text: `${givenName}.${familyName}@northwind.com`.toLowerCase(), top: 0.7, height: 0.06 },
  ];
}

/** Returns the services that read those photos. After `readableCount` people, reading never ends. */
export function createPeopleScanning({ readableCount = Infinity } = {}) {
  const imageProcessor = createFakeImageProcessor();
  let personIndex;

  const decodeImage = async (bytes) => {
    const image = await imageProcessor.decodeImage(bytes);
    personIndex = image.width - FIRST_PHOTO_WIDTH;
    return image;
  };
  const recognize = (view) =>
    personIndex < readableCount
      ? createFixedTextRecognizer(createCardLines(personIndex)).recognize(view)
      : createDeferred().promise;

  return {
    imageProcessor: { ...imageProcessor, decodeImage },
    textRecognizer: { load: async () => {}, recognize },
  };
}
