import { Circle, G, Path, Rect } from 'react-native-svg';
import ResumeArtwork from './ResumeArtwork';

/** A resume behind a card with a check mark. */
const ApplicationArtwork = ({ colors }) => (
  <>
    <G transform="translate(-6 0)">
      <ResumeArtwork colors={colors} />
    </G>
    <G transform="rotate(-6 196 160)" strokeLinecap="round">
      <Rect x={148} y={132} width={96} height={58} rx={8} fill={colors.inverse} />
      <Circle cx={173} cy={161} r={14} fill={colors.primaryPressed} />
      <Path
        d="M166.5 161.5l4.5 4.5 8.5-10"
        fill="none"
        stroke={colors.onLight}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path d="M198 155h32" stroke={colors.onDark} strokeWidth={6} />
      <Path d="M197 167h22" stroke={colors.onDark} strokeWidth={4} opacity={0.5} />
    </G>
  </>
);

export default ApplicationArtwork;
