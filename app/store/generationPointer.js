import { z } from 'zod';

import { DataError } from '../records/DataError';

const SCHEMA_VERSION = 1;
export const KEY_PREFIX = 'deckle/';
export const POINTER_KEY = `${KEY_PREFIX}pointer`;
/** A second record of each generation's role, against which the pointer is checked. */
export const INACTIVE_GENERATIONS_KEY = `${KEY_PREFIX}inactive`;
export const DEVICE_GENERATION = 'device';

// Matches a record's key, also inside the key of its journal entry.
const RECORD_KEY_PATTERN = /deckle\/([^/]+)\/[^/]+\/[^/]*$/;

const undoCopySchema = z.object({ generation: z.string(), createdAt: z.iso.datetime() });

const inactiveGenerationsSchema = z
  .object({
    // Absent in the first release's data, and in a restore after a failed load.
    current: z.string().optional(),
    // Generations that are being written or removed.
    incomplete: z.array(z.string()),
    undoCopy: undoCopySchema.optional(),
  })
  .catch({ incomplete: [] });

const pointerSchema = z.looseObject({
  generation: z.string().min(1),
  // The generation that was current before this one.
  replacedGeneration: z.string().optional(),
  // The generation from before the last restore.
  undoCopy: undoCopySchema.optional(),
  // Set when the pointer was lost: images without a record are then the user's only copy.
  keepsUnreferencedImages: z.boolean().optional(),
  // The other generations that a lost pointer may have named. They stay until the next restore.
  keptGenerations: z.array(z.string()).optional(),
});

/** @typedef {z.infer<typeof pointerSchema>} Pointer */

export const getGenerationPrefix = (generation) => `${KEY_PREFIX}${generation}/`;

export const getKeyGeneration = (key) => RECORD_KEY_PATTERN.exec(key)?.[1];

export const createPointerEntry = (pointer) => [
  POINTER_KEY,
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...pointer }),
];

export const createInactiveGenerationsEntry = (current, incomplete, undoCopy) => [
  INACTIVE_GENERATIONS_KEY,
  JSON.stringify({ current, incomplete, undoCopy }),
];

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function parsePointer(text) {
  const values = parseJson(text);
  if (values?.schemaVersion > SCHEMA_VERSION) {
    throw new DataError(
      'newerSchema',
      'Your data was saved by a newer version of Deckle. Update the app to open it.',
    );
  }
  return pointerSchema.safeParse(values).data;
}

/** Returns the generations of `keys`, the one with the most keys first. */
function listGenerations(keys) {
  const keyCounts = new Map();
  for (const generation of keys.map(getKeyGeneration)) {
    if (generation) keyCounts.set(generation, (keyCounts.get(generation) ?? 0) + 1);
  }
  keyCounts.delete(DEVICE_GENERATION);
  return [...keyCounts.keys()].sort((a, b) => keyCounts.get(b) - keyCounts.get(a));
}

/** True if the inactive key's `current` agrees with `pointer`, also right after a switch. */
const isPointerConfirmed = ({ generation, replacedGeneration }, { current, incomplete }) =>
  generation === current || (replacedGeneration === current && incomplete.includes(generation));

/**
 * Returns { pointer, isRecovered }. If the stored pointer is missing, invalid or names a wrong
 * generation, the recovered one names the intact generation, or else a new one. It keeps every
 * other generation.
 */
export async function resolvePointer({ readValue }, allKeys, createId) {
  const stored = parsePointer(await readValue(POINTER_KEY));
  const inactive = inactiveGenerationsSchema.parse(
    parseJson(await readValue(INACTIVE_GENERATIONS_KEY)),
  );
  if (stored && isPointerConfirmed(stored, inactive))
    return { pointer: stored, isRecovered: false };

  const { current, incomplete } = inactive;
  const pointer = stored?.generation === inactive.undoCopy?.generation ? undefined : stored;
  const undoCopy = inactive.undoCopy ?? (current ? undefined : pointer?.undoCopy);
  // A generation without records has no keys, and so is not listed.
  const generations = listGenerations(allKeys).filter((name) => name !== undoCopy?.generation);
  const excluded = [...incomplete, ...(pointer?.keptGenerations ?? [])];
  const candidates = generations.filter((name) => !excluded.includes(name));
  if (pointer && candidates.every((name) => name === pointer.generation)) {
    return { pointer, isRecovered: false };
  }

  const generation =
    [current, pointer?.generation].find((name) => generations.includes(name)) ??
    candidates[0] ??
    createId();
  const keptGenerations = generations.filter((name) => name !== generation);
  return {
    pointer: { generation, undoCopy, keptGenerations, keepsUnreferencedImages: true },
    isRecovered: true,
  };
}
