import { G, Path, Rect } from 'react-native-svg';

const PAGE_SIZE = { width: 104, height: 144, rx: 8 };

/** A resume page in front of another. */
const ResumeArtwork = ({ colors }) => (
  <>
    <Rect x={90} y={38} {...PAGE_SIZE} fill={colors.primary} transform="rotate(8 140 110)" />
    <Rect x={86} y={38} {...PAGE_SIZE} fill={colors.onLight} opacity={0.08} />
    <Rect x={86} y={34} {...PAGE_SIZE} fill={colors.paper} />
    <G fill="none" stroke={colors.onLight} strokeWidth={5} strokeLinecap="round">
      <Path d="M104 56h48" strokeWidth={8} />
      <Path d="M102.5 68.5h31" stroke={colors.primary} />
      <Path d="M102.5 90.5h21M102.5 136.5h21" opacity={0.4} />
      <Path d="M102.5 101.5h71M102.5 112.5h57M102.5 147.5h71M102.5 158.5h49" opacity={0.11} />
    </G>
  </>
);

export default ResumeArtwork;
