import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { renderCard } from '../cards/renderCard';
import { renderCardPhoto } from '../cards/renderCardPhoto';
import { SAMPLE_PHOTO } from '../cards/sampleCard';
import { getSampleCardName, SAMPLE_CONTACTS } from './sampleContacts';

const PUBLIC_DIRECTORY = path.join(__dirname, '../public');
const ACCENT_PATHS = [
  'M1050 0V330A330 330 0 0 1 720 0H790A260 260 0 0 0 1050 260V190A190 190 0 0 1 860 0Z',
  'M820 0H1050V600H820Z',
  'M1050 600H700L1050 250ZM640 600H610L1050 160V190Z',
];

function createDesign({ fullName, jobTitle, company, phones, emails, website, card }, index) {
  const details = [phones[0], emails[0], website];
  return {
    ...card,
    shapes: [{ path: ACCENT_PATHS[index % ACCENT_PATHS.length], color: card.accentColor }],
    lines: [
      { text: company, x: 80, y: 120, size: 42, font: 'sansBold', color: card.accentColor },
      { text: fullName, x: 80, y: 275, size: 80, font: 'serifBold' },
      { text: jobTitle, x: 80, y: 335, size: 38 },
      ...details.map((text, row) => ({ text, x: 80, y: 440 + 48 * row, size: 34 })),
    ],
  };
}

async function writeSampleCards() {
  await writeFile(
    path.join(PUBLIC_DIRECTORY, 'sample-photo.jpg'),
    await renderCardPhoto(SAMPLE_PHOTO),
  );
  for (const [index, contact] of SAMPLE_CONTACTS.entries()) {
    if (!contact.card) continue;
    const bytes = await renderCard(createDesign(contact, index));
    await writeFile(path.join(PUBLIC_DIRECTORY, getSampleCardName(index)), bytes);
  }
}

writeSampleCards();
