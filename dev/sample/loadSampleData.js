import { addDays } from 'date-fns/addDays';
import { TAG_COLORS } from '../../app/contacts/tagColors';
import { contactSchema, profileSchema } from '../../app/records/schemas';
import { createAppStore } from '../../app/store';
import { toCalendarDate } from '../../app/utils/dates';
import { seedRecords } from '../seedRecords';
import { createManyContacts } from './createManyContacts';
import { addSampleApplications } from './sampleApplications';
import {
  getSampleCardName,
  SAMPLE_CONTACTS,
  SAMPLE_PROFILE,
  SAMPLE_TAG_COLORS,
} from './sampleContacts';
import { SAMPLE_RESUMES } from './sampleResumes';

const SAMPLE_TAGS = Object.entries(SAMPLE_TAG_COLORS).map(([name, colorName]) => ({
  id: name,
  name,
  color: TAG_COLORS.find((color) => color.name === colorName).hex,
}));

async function writeCardImage(files, index) {
  const imagePath = `images/${getSampleCardName(index)}`;
  const response = await fetch(`/${getSampleCardName(index)}`);
  await files.writeBytes(
    files.getDocumentUri(imagePath),
    new Uint8Array(await response.arrayBuffer()),
  );
  return imagePath;
}

async function createContact(files, now, sample, index) {
  const createdOn = addDays(now - index * 1000, -sample.ageInDays);
  return contactSchema.parse({
    ...sample,
    id: `sample-${index}`,
    tagIds: sample.tagNames,
    metOn: sample.metAt ? toCalendarDate(createdOn) : null,
    followUpOn:
      'followUpInDays' in sample ? toCalendarDate(addDays(now, sample.followUpInDays)) : null,
    cardImageUri: sample.card ? await writeCardImage(files, index) : null,
    createdAt: createdOn.toISOString(),
    updatedAt: createdOn.toISOString(),
  });
}

/** Fills an empty store with the sample records, and with generated contacts and applications. */
export async function loadSampleData(services, extraContactCount = 0, extraApplicationCount = 0) {
  const store = createAppStore(services);
  await store.getState().load();
  const { contacts, tags, load, createResume } = store.getState();
  if (contacts.length > 0 || tags.length > 0) return;

  const now = new Date();
  const sampleContacts = await Promise.all(
    SAMPLE_CONTACTS.map((sample, index) => createContact(services.files, now, sample, index)),
  );
  const tagIds = SAMPLE_TAGS.map((tag) => tag.id);
  await seedRecords(services, {
    contacts: [...sampleContacts, ...createManyContacts(extraContactCount, tagIds)],
    tags: SAMPLE_TAGS,
    profile: profileSchema.parse({ ...SAMPLE_PROFILE, updatedAt: now.toISOString() }),
  });
  await load();
  for (const { resume, entries } of [...SAMPLE_RESUMES].reverse()) {
    await createResume(resume, entries);
  }
  await addSampleApplications(store, extraApplicationCount);
}
