import fc from 'fast-check';

import { createJsonSplitter } from '../../../app/backup/jsonSplitter';
import { getTagNameKey } from '../../../app/contacts/tags';
import {
  buildContact,
  buildProfile,
  buildResume,
  buildResumeEntry,
  buildTag,
} from '../../fixtures/factories';
import { buildBackup, createJpegDataUri, createTestStore } from '../../support/testStore';

const PARAMETERS = { seed: 20261013, numRuns: 60 };

const text = fc.oneof(fc.string16bits(), fc.stringOf(fc.constantFrom(...'"\\{}[],:\n🎉')));
// Few distinct ids and timestamps, so that two backups often share them.
const id = fc.constantFrom('a', 'A', '__proto__', '../b', 'c/d', '名');
const updatedAt = fc.constantFrom(...[1, 2, 3].map((day) => `2026-01-0${day}T00:00:00.000Z`));
const image = fc.option(fc.uint8Array().map(createJpegDataUri));
const tagName = fc.constantFrom('vip', 'VIP', 'Client', 'Café', 'Lead');
const createList = (shape, buildRecord) =>
  fc.uniqueArray(fc.record(shape).map(buildRecord), { selector: (record) => record.id });

const backup = fc
  .record({
    profile: fc.option(fc.record({ fullName: text, photoUri: image, updatedAt }).map(buildProfile)),
    tags: createList({ id, name: tagName, updatedAt: fc.option(updatedAt) }, buildTag),
    contacts: createList(
      {
        id,
        notes: text,
        phones: fc.array(text),
        tagIds: fc.array(id),
        cardImageUri: image,
        cardBackImageUri: image,
        updatedAt,
      },
      buildContact,
    ),
    resumes: createList({ id, summary: text, updatedAt }, buildResume),
    resumeEntries: createList({ id, resumeId: id, bullets: fc.array(text) }, buildResumeEntry),
  })
  .map((records) =>
    buildBackup({
      ...records,
      resumeEntries: records.resumeEntries.filter(({ resumeId }) =>
        records.resumes.some((resume) => resume.id === resumeId),
      ),
    }),
  );

const assertAfterMerge = (checkResult) =>
  fc.assert(
    fc.asyncProperty(backup, backup, async (local, incoming) => {
      const app = await createTestStore();
      await app.replaceWithFile(local);
      await app.mergeFile(incoming);
      await checkResult(app, local, incoming);
    }),
    PARAMETERS,
  );

test('a backup restores to the same records and image bytes on another install', () =>
  assertAfterMerge(async (source) => {
    const target = await createTestStore({ documentDirectory: 'file:///other' });
    await target.replaceWithFile(await source.readBackupText());
    expect(target.getSnapshot()).toEqual({ ...source.getSnapshot(), settings: expect.any(Array) });
  }));

test('merging a file twice changes nothing', () =>
  assertAfterMerge(async (app, _, incoming) => {
    const expected = [[...app.storage.items], app.listImages()];
    await app.mergeFile(incoming);
    expect([[...app.storage.items], app.listImages()]).toEqual(expected);
  }));

test('a merge keeps the newest version of every contact', () =>
  assertAfterMerge((app, local, incoming) => {
    const oldestFirst = [...incoming.contacts, ...local.contacts].sort((first, second) =>
      first.updatedAt.localeCompare(second.updatedAt),
    );
    const getNotesById = (contacts) => new Map(contacts.map((item) => [item.id, item.notes]));
    expect(getNotesById(app.getState().contacts)).toEqual(getNotesById(oldestFirst));
  }));

test('a merge leaves tag names unique', () =>
  assertAfterMerge((app) => {
    const { tags } = app.getState();
    expect(new Set(tags.map(({ name }) => getTagNameKey(name))).size).toBe(tags.length);
  }));

test('a merge leaves no contact with an unknown tag', () =>
  assertAfterMerge((app) => {
    const { tags, contacts } = app.getState();
    const usedIds = contacts.flatMap(({ tagIds }) => tagIds);
    expect(tags.map((tag) => tag.id)).toEqual(expect.arrayContaining(usedIds));
  }));

/** Calls `checkContact(merged, versions)` with each side's {contact, tags} for that contact. */
const assertMergedContacts = (checkContact) =>
  fc.assert(
    fc.asyncProperty(backup, backup, async (local, incoming) => {
      const app = await createTestStore();
      await app.replaceWithFile(local);
      const sides = [JSON.parse(await app.readBackupText()), incoming];
      await app.mergeFile(incoming);
      const { contacts, tags } = JSON.parse(await app.readBackupText());
      for (const contact of contacts) {
        const versions = sides.flatMap((side) => {
          const version = side.contacts.find((candidate) => candidate.id === contact.id);
          return version ? { contact: version, tags: side.tags } : [];
        });
        checkContact({ contact, tags }, versions);
      }
    }),
    { ...PARAMETERS, numRuns: 200 },
  );

test('a merge gives no contact a tag that neither side gave it', () =>
  assertMergedContacts(({ contact, tags }, versions) => {
    const givenIds = versions.flatMap((version) => version.contact.tagIds);
    const givenNames = versions.flatMap((version) =>
      version.tags
        .filter((tag) => version.contact.tagIds.includes(tag.id))
        .map(({ name }) => getTagNameKey(name)),
    );
    const isGiven = (tag) =>
      givenIds.includes(tag.id) || givenNames.includes(getTagNameKey(tag.name));
    expect(tags.filter((tag) => contact.tagIds.includes(tag.id) && !isGiven(tag))).toEqual([]);
  }));

test.each(['cardImageUri', 'cardBackImageUri'])(
  'a merge gives a contact the %s of one side, and none only if neither has one',
  (field) =>
    assertMergedContacts(({ contact }, versions) => {
      const givenImages = versions.flatMap((version) => version.contact[field] ?? []);
      expect(givenImages.length > 0 ? givenImages : [null]).toContain(contact[field]);
    }),
);

test('a merged store is the same after a restart', () =>
  assertAfterMerge(async (app) => {
    expect((await app.restart()).getSnapshot()).toEqual(app.getSnapshot());
  }));

describe('the JSON splitter', () => {
  const value = fc.oneof(text, fc.jsonValue({ maxDepth: 2 }), fc.dictionary(text, text));
  const json = fc
    .tuple(fc.dictionary(text, fc.oneof(value, fc.array(value))), fc.nat(2))
    .map(([root, indentation]) => JSON.stringify(root, null, indentation));
  const chunkLength = fc.integer({ min: 1, max: 40 });
  const parameters = { ...PARAMETERS, numRuns: 500 };

  function parseInChunks(input, length) {
    const splitter = createJsonSplitter();
    for (let index = 0; index < input.length; index += length) {
      splitter.push(input.slice(index, index + length));
    }
    return splitter.finish();
  }

  function getOutcome(parse) {
    try {
      return JSON.stringify(parse());
    } catch (error) {
      if (error.name !== 'SyntaxError' && error.code !== 'notBackup') throw error;
      return 'rejected';
    }
  }

  test('agrees with JSON.parse at any chunk boundary', () => {
    const property = fc.property(json, chunkLength, (input, length) => {
      expect(JSON.stringify(parseInChunks(input, length))).toBe(JSON.stringify(JSON.parse(input)));
    });
    fc.assert(property, parameters);
  });

  test('agrees with JSON.parse after one character is replaced', () => {
    const replacement = fc.constantFrom('', ...'"\\{}[],:1 ');
    const property = fc.property(json, fc.nat(), replacement, (original, position, character) => {
      const index = 1 + (position % (original.length - 1));
      const input = original.slice(0, index) + character + original.slice(index + 1);
      expect(getOutcome(() => parseInChunks(input, 7))).toBe(getOutcome(() => JSON.parse(input)));
    });
    fc.assert(property, parameters);
  });
});
