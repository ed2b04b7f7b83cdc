import { listOwnCards } from '../../../app/records/ownCards';
import { buildProfile } from '../../fixtures/factories';
import { buildBackup, createTestStore } from '../../support/testStore';

const PNG_DATA_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNgYGBgAAAABQABeqhXUAAAAABJRU5ErkJggg==';
const LATER = '2026-10-05T08:00:00.000Z';
const buildReleasedBackup = (fields) => {
  const { label, logoUri, excludedValues, ...profile } = buildProfile({
    company: 'Larkfield',
    ...fields,
  });
  return buildBackup({ profile });
};

const getCards = (phone) => listOwnCards(phone.getState());
const getCompanies = (phone) => getCards(phone).map(({ company }) => company);

async function createPhone(...companies) {
  const phone = await createTestStore();
  for (const company of companies) {
    await phone.actions.createProfile({ fullName: 'Alex Morgan', company });
  }
  return phone;
}

describe('the store', () => {
  test('keeps cards in the order of their creation across a restart', async () => {
    const phone = await createPhone('C', 'A', 'D', 'B');
    expect(getCompanies(await phone.restart())).toEqual(['C', 'A', 'D', 'B']);
  });

  test('refuses a sixth card', async () => {
    const phone = await createPhone('A', 'B', 'C', 'D', 'E');
    await expect(phone.actions.createProfile({})).rejects.toThrow('up to 5');
  });

  test('makes the second card the profile when the first is deleted', async () => {
    const phone = await createPhone('A', 'B', 'C');
    await phone.actions.deleteProfile(phone.getState().profile.id);
    expect((await phone.restart()).getState()).toMatchObject({
      profile: { company: 'B' },
      additionalProfiles: [{ company: 'C' }],
    });
  });

  test('edits only the named card', async () => {
    const phone = await createPhone('A', 'B');
    await phone.actions.saveProfile({ company: 'Edited' }, { cardId: getCards(phone)[1].id });
    expect(getCompanies(phone)).toEqual(['A', 'Edited']);
  });
});

describe('a backup', () => {
  test('has the first card as profile and the others as additionalProfiles', async () => {
    const phone = await createPhone('A', 'B', 'C');
    expect(JSON.parse(await phone.readBackupText())).toMatchObject({
      profile: { company: 'A' },
      additionalProfiles: [{ company: 'B' }, { company: 'C' }],
    });
  });

  test('keeps the bytes of a PNG logo', async () => {
    const phone = await createPhone();
    const additionalProfiles = [buildProfile({ id: 'second', logoUri: PNG_DATA_URI })];
    await phone.replaceWithFile(buildBackup({ profile: buildProfile(), additionalProfiles }));
    const backup = JSON.parse(await phone.readBackupText());
    expect(backup.additionalProfiles[0].logoUri).toBe(PNG_DATA_URI);
  });

  test('without a profile supplies its first additional card instead', async () => {
    const phone = await createPhone();
    await phone.replaceWithFile(buildBackup({ additionalProfiles: [buildProfile({ id: 'b' })] }));
    expect(phone.getState()).toMatchObject({ profile: { id: 'b' }, additionalProfiles: [] });
  });

  test('is refused if two cards share an id', async () => {
    const card = buildProfile({ id: 'same' });
    const backup = buildBackup({ profile: card, additionalProfiles: [card] });
    await expect((await createPhone()).stageFile(backup)).rejects.toThrow('same id');
  });
});

describe('Merge', () => {
  test('keeps every card of two phones, also past five and when repeated', async () => {
    const [phone, other] = [await createPhone('A', 'B', 'C'), await createPhone('D', 'E', 'F')];
    await phone.mergeFile(await other.readBackupText());
    await other.mergeFile(await phone.readBackupText());
    await phone.mergeFile(await other.readBackupText());
    expect(getCompanies(phone)).toEqual(['A', 'B', 'C', 'D', 'E', 'F']);
    expect(getCompanies(other)).toEqual(['D', 'E', 'F', 'A', 'B', 'C']);
  });

  test('follows a card that became the first on the other phone', async () => {
    const [phone, other] = [await createPhone('A', 'B'), await createPhone()];
    await other.replaceWithFile(await phone.readBackupText());
    await other.actions.deleteProfile(other.getState().profile.id);
    await other.actions.saveProfile({ company: 'Edited' });
    await phone.mergeFile(await other.readBackupText());
    expect(getCompanies(phone)).toEqual(['A', 'Edited']);
  });

  test('does not double a card that was typed on both phones', async () => {
    const [phone, other] = [await createPhone('A'), await createPhone('A')];
    await phone.mergeFile(await other.readBackupText());
    expect(getCompanies(phone)).toEqual(['A']);
  });

  test('recognizes a released card after it was edited', async () => {
    const phone = await createPhone();
    await phone.replaceWithFile(buildReleasedBackup());
    await phone.actions.saveProfile({ company: 'Edited' });
    await phone.mergeFile(buildReleasedBackup());
    expect(getCompanies(phone)).toEqual(['Edited']);
  });

  test('recognizes a released card by its name and company', async () => {
    const phone = await createPhone('A', 'Larkfield');
    await phone.mergeFile(buildReleasedBackup({ jobTitle: 'Director' }));
    expect(getCompanies(phone)).toEqual(['A', 'Larkfield']);
  });

  test('adds a deleted released card once, without overwriting its successor', async () => {
    const phone = await createPhone();
    await phone.replaceWithFile(buildReleasedBackup());
    await phone.actions.createProfile({ fullName: 'Alex Morgan', company: 'B' });
    await phone.actions.deleteProfile('profile');
    await phone.mergeFile(buildReleasedBackup());
    await phone.mergeFile(buildReleasedBackup());
    expect(getCompanies(phone)).toEqual(['B', 'Larkfield']);
  });

  test('keeps a private number private under the same card typed on another phone', async () => {
    const phone = await createPhone();
    const phones = ['+44 7700 900417'];
    const profile = buildProfile({ id: 'here', phones, excludedValues: phones });
    await phone.replaceWithFile(buildBackup({ profile }));
    await phone.mergeFile(
      buildBackup({ profile: buildProfile({ id: 'there', phones, updatedAt: LATER }) }),
    );
    expect(getCards(phone)).toMatchObject([{ excludedValues: phones }]);
  });

  test('keeps a private number private under a newer released card', async () => {
    const phone = await createPhone();
    const profile = buildProfile({ id: 'profile', excludedValues: ['+44 7700 900417'] });
    await phone.replaceWithFile(buildBackup({ profile }));
    await phone.mergeFile(buildReleasedBackup({ jobTitle: 'Director', updatedAt: LATER }));
    expect(phone.getState().profile).toMatchObject({
      jobTitle: 'Director',
      excludedValues: ['+44 7700 900417'],
    });
  });
});
