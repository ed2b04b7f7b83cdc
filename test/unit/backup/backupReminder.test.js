import { countOverdueChanges } from '../../../app/backup/backupReminder';
import { createEmptyRecords } from '../../../app/records/collections';
import { buildContact } from '../../fixtures/factories';
import { buildBackup, createTestStore } from '../../support/testStore';

const NOW_MS = Date.parse('2026-10-30T12:00:00Z');
const getTimestamp = (ageInDays) => new Date(NOW_MS - ageInDays * 86_400_000).toISOString();

test.each([
  ['20 changes and no backup after two weeks', 20, 14, {}, 20],
  ['19 changes', 19, 14, {}, 0],
  ['a first record from 13 days ago', 20, 13, {}, 0],
  ['recent changes after an old backup', 20, 1, { lastBackupAt: getTimestamp(14) }, 20],
  ['a backup from 13 days ago', 20, 1, { lastBackupAt: getTimestamp(13) }, 0],
  ['no change since an old backup', 20, 40, { lastBackupAt: getTimestamp(30) }, 0],
  ['records from a restored file', 20, 40, { restoredBackupAt: getTimestamp(30) }, 0],
  ['a backup that a wrong clock dated', 20, 14, { lastBackupAt: getTimestamp(-365) }, 20],
  ['a recent dismissal', 20, 40, { backupReminderDismissedAt: getTimestamp(13) }, 0],
  ['an old dismissal', 20, 40, { backupReminderDismissedAt: getTimestamp(14) }, 20],
])('the overdue changes are counted for %s', (_, length, ageInDays, settings, expectedCount) => {
  const timestamp = getTimestamp(ageInDays);
  const contacts = Array.from({ length }, () =>
    buildContact({ createdAt: timestamp, updatedAt: timestamp }),
  );
  expect(countOverdueChanges({ ...createEmptyRecords(), contacts, settings }, NOW_MS)).toBe(
    expectedCount,
  );
});

describe('deleting 20 contacts', () => {
  async function deleteContactsAfterBackup(ageInDays) {
    const app = await createTestStore();
    const createdAt = getTimestamp(ageInDays);
    const contacts = Array.from({ length: 20 }, () => buildContact({ createdAt }));
    await app.replaceWithFile(buildBackup({ contacts }));
    await app.actions.updateSettings({ lastBackupAt: getTimestamp(30) });
    for (const { id } of contacts) await app.actions.deleteContacts([id]);
    return app.restart();
  }

  test('counts if the last backup holds them', async () => {
    const app = await deleteContactsAfterBackup(40);
    expect(countOverdueChanges(app.getState(), NOW_MS)).toBe(20);
  });

  test('does not count if they were created after it', async () => {
    const app = await deleteContactsAfterBackup(20);
    expect(countOverdueChanges(app.getState(), NOW_MS)).toBe(0);
  });

  test('no longer counts after the next backup', async () => {
    const app = await deleteContactsAfterBackup(40);
    await app.actions.updateSettings({ lastBackupAt: getTimestamp(15) });
    expect(countOverdueChanges(app.getState(), NOW_MS)).toBe(0);
  });
});
