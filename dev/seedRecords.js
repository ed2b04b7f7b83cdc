import { createRecordStorage } from '../app/store/recordStorage';

/** Replaces the stored records with `records`. A running store sees them after its next `load`. */
export async function seedRecords(services, records) {
  await createRecordStorage(services).writeGeneration(records);
}
