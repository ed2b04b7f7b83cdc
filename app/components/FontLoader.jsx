import { useDisplayFonts } from '../hooks/useDisplayFonts';

const LoadedContent = ({ fontNames, children }) => (useDisplayFonts(fontNames) ? children : null);

/** Renders `children` once the fonts of the list `textStyles` have loaded. */
const FontLoader = ({ textStyles, children }) => {
  const fontNames = [...new Set(textStyles.map(({ fontFamily }) => fontFamily))];
  // Fonts load on mount, so other fonts need another key.
  return (
    <LoadedContent key={fontNames.join()} fontNames={fontNames}>
      {children}
    </LoadedContent>
  );
};

export default FontLoader;
