const { getColorClassName, getColorVariableName, LIGHT_PALETTE } = require('./app/theme/palettes');

// ThemeProvider sets these variables from the current palette.
const tokenColors = Object.fromEntries(
  Object.keys(LIGHT_PALETTE.colors).map((token) => [
    getColorClassName(token),
    `var(${getColorVariableName(token)})`,
  ]),
);

module.exports = {
  content: { relative: true, files: ['./app/**/*.{js,jsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...tokenColors },
    extend: {
      borderRadius: {
        thumbnail: '5px',
        input: '10px',
        button: '12px',
        surface: '16px',
        dialog: '20px',
      },
    },
  },
};
