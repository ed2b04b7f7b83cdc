/** Returns `compute`, which then runs once per argument. */
export function memoize(compute, results = new Map()) {
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
}

/** Like `memoize`, for an immutable object. Its result is freed along with it. */
export const memoizeByObject = (compute) => memoize(compute, new WeakMap());
