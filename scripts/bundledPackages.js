// The greedy prefix selects the innermost package of a nested path.
const PACKAGE_PATH_PATTERN = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Returns a Map from the name to the directory of each npm package that `modulePaths` are in. */
export function findPackages(modulePaths) {
  const matches = modulePaths.map((modulePath) => modulePath.match(PACKAGE_PATH_PATTERN));
  return new Map(matches.filter(Boolean).map(([directory, name]) => [name, directory]));
}
