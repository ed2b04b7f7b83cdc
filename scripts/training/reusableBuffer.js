/**
 * Returns `getBuffer(length)`, whose zeroed Float32Array shares memory with the previous one.
 * Allocating megabytes for every batch would keep the garbage collector busy.
 */
export const createReusableBuffer = () => {
  let storage = new Float32Array(0);
  return (length) => {
    if (length > storage.length) storage = new Float32Array(length);
    return storage.subarray(0, length).fill(0);
  };
};
