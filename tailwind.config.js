const { colors } = require('./app/theme/tokens');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

module.exports = {
  content: { relative: true, files: ['./app/**/*.{js,jsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.entries(colors).map(([name, color]) => [toKebabCase(name), color]),
      ),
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
