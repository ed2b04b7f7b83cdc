const { getColorClassName, LIGHT_PALETTE } = require('../../app/theme/palettes');

const COLOR_UTILITY = String.raw`\b(?:bg|border(?:-[trblxy])?|text)`;
const TOKEN_CLASS_NAMES = Object.keys(LIGHT_PALETTE.colors).map(getColorClassName).join('|');

const LITERAL_PATTERNS = [
  /(?:^|\[|px )#[\da-f]{3,8}(?:$|[\],])/i,
  /\b(?:rgb|hsl)a?\(/,
  new RegExp(String.raw`${COLOR_UTILITY}-(?:white|black|[a-z]+-(?:50|\d[05]0))\b`),
];
// A class color is a CSS variable, and Tailwind generates nothing for its opacity modifier.
const OPACITY_MODIFIER_PATTERN = new RegExp(`${COLOR_UTILITY}-(?:${TOKEN_CLASS_NAMES})/`);
const COLOR_NAME_PATTERN = /^(?:white|black|gr[ae]y|red|orange|yellow|green|blue)$/;
const COLOR_PROPERTY_PATTERN = /(?:color|^fill|^stroke)$/i;

const getPropertyName = ({ parent }) => parent.key?.name ?? parent.name?.name ?? '';

const noFixedColors = {
  meta: {
    type: 'problem',
    messages: {
      literal: 'Use a color class or useTheme(). A literal color does not follow the palette.',
      opacity: 'An opacity modifier has no effect. Add a translucent token to theme/palettes.js.',
      staticImport: 'Use useTheme(). An imported palette does not switch at run time.',
    },
  },
  create(context) {
    function checkText(node, text) {
      const isColorName =
        COLOR_NAME_PATTERN.test(text) && COLOR_PROPERTY_PATTERN.test(getPropertyName(node));
      if (isColorName || LITERAL_PATTERNS.some((pattern) => pattern.test(text))) {
        context.report({ node, messageId: 'literal' });
      } else if (OPACITY_MODIFIER_PATTERN.test(text)) {
        context.report({ node, messageId: 'opacity' });
      }
    }

    return {
      Literal: (node) => typeof node.value === 'string' && checkText(node, node.value),
      TemplateElement: (node) => checkText(node, node.value.raw),
      ImportDeclaration(node) {
        const importsColors = node.specifiers.some(({ imported }) =>
          ['colors', 'shadows'].includes(imported?.name),
        );
        if (importsColors || node.source.value.endsWith('theme/palettes')) {
          context.report({ node, messageId: 'staticImport' });
        }
      },
    };
  },
};

/** An ESLint configuration that makes the interface take every color from the current palette. */
module.exports = {
  files: ['app/{components,forms,hooks,modals,navigation,screens,services}/**/*.{js,jsx}'],
  // The card's artwork and the resume pages look the same in every palette.
  ignores: [
    'app/screens/myCard/themes/**',
    'app/screens/myCard/motion/Gloss.jsx',
    'app/screens/resumes/thumbnailLayouts.js',
  ],
  plugins: { theme: { rules: { 'no-fixed-colors': noFixedColors } } },
  rules: { 'theme/no-fixed-colors': 'error' },
};
