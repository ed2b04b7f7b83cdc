import libraries from '../assets/licenses/libraries.json';
import { findPackages } from './bundledPackages';

const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|scripts|test)\//;
const FONT_TYPES = ['otf', 'ttf'];
const MODEL_NAMES = ['detection', 'recognition', 'scripts', 'cjk'];
// The source builds variable names at run time, so only the compiled classes contain one.
const COMPILED_STYLE_MARKER = '--color-primary';

export const isFont = ({ type }) => FONT_TYPES.includes(type);
export const isModel = ({ type }) => type === 'onnx';

/**
 * Returns a message for each fault of a phone bundle. `modules` are {path, code} and `assets` are
 * {path, name, type}, with paths relative to the repository. A font is used when some module
 * names its family in a string. `output` is the bundle file's content.
 */
export const findBundleProblems = ({ output, modules, assets }) => {
  const isNamedInCode = (name) => {
    const pattern = new RegExp(`['"]${name}['"]`);
    return modules.some(({ code }) => pattern.test(code));
  };
  const modelNames = assets.filter(isModel).map(({ name }) => name);
  const packageNames = [...findPackages(modules.map(({ path }) => path)).keys()];

  return [
    ...[...modules, ...assets]
      .filter(({ path }) => DEVELOPMENT_PATH_PATTERN.test(path))
      .map(({ path }) => `includes the development file ${path}`),
    ...assets
      .filter((asset) => isFont(asset) && !isNamedInCode(asset.name))
      .map(({ name }) => `includes the unused font ${name}`),
    ...MODEL_NAMES.filter((name) => !modelNames.includes(name)).map(
      (name) => `lacks the ${name} model`,
    ),
    ...packageNames
      .filter((name) => !libraries.some((library) => library.packageNames.includes(name)))
      .map((name) => `includes ${name} without its license: run "npm run build:notices"`),
    ...(output.includes(COMPILED_STYLE_MARKER) ? [] : ['lacks the compiled styles']),
  ];
};
