// A Bloom filter in a string, which is searched in place: indexing its words would take seconds.
// Each character holds six bits.

const BITS_PER_CHARACTER = 6;
const FIRST_CHARACTER_CODE = '0'.charCodeAt(0);
// These sizes give about one false match in 800.
const BITS_PER_KEY = 14;
const PROBE_COUNT = 10;

/** Returns the 32-bit FNV-1a hash of `key`. */
function hashKey(key) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

function getBitIndex(hash, probeIndex, characterCount) {
  const stride = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) >>> 0;
  return (hash + probeIndex * stride) % (BITS_PER_CHARACTER * characterCount);
}

/** Returns the filter that holds the strings `keys`. */
export function createFilter(keys) {
  const values = new Uint8Array(Math.ceil((BITS_PER_KEY * keys.length) / BITS_PER_CHARACTER));
  for (const hash of keys.map(hashKey)) {
    for (let probeIndex = 0; probeIndex < PROBE_COUNT; probeIndex += 1) {
      const bitIndex = getBitIndex(hash, probeIndex, values.length);
      values[Math.floor(bitIndex / BITS_PER_CHARACTER)] |= 1 << (bitIndex % BITS_PER_CHARACTER);
    }
  }
  return Array.from(values, (value) => String.fromCharCode(FIRST_CHARACTER_CODE + value)).join('');
}

/** True for every key of `filter`, and for a few other strings. */
export function hasKey(filter, key) {
  const hash = hashKey(key);
  for (let probeIndex = 0; probeIndex < PROBE_COUNT; probeIndex += 1) {
    const bitIndex = getBitIndex(hash, probeIndex, filter.length);
    const value =
      filter.charCodeAt(Math.floor(bitIndex / BITS_PER_CHARACTER)) - FIRST_CHARACTER_CODE;
    if ((value & (1 << (bitIndex % BITS_PER_CHARACTER))) === 0) return false;
  }
  return true;
}
