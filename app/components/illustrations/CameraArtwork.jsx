import { Circle, Path, Rect } from 'react-native-svg';

/** A camera with a padlock. */
const CameraArtwork = ({ colors }) => (
  <>
    <Rect x={66} y={70} width={148} height={102} rx={18} fill={colors.onLight} opacity={0.08} />
    <Path d="M108 68l8-14q2-4 7-4h34q5 0 7 4l8 14Z" fill={colors.secondary} />
    <Rect x={66} y={66} width={148} height={102} rx={18} fill={colors.paper} />
    <Circle cx={140} cy={117} r={36} fill={colors.primaryPressed} />
    <Circle cx={140} cy={117} r={28} fill={colors.onLight} />
    <Circle cx={140} cy={117} r={15} fill={colors.paper} opacity={0.22} />
    <Circle cx={131} cy={108} r={5} fill={colors.paper} />
    <Rect x={80} y={80} width={18} height={8} rx={4} fill={colors.primary} />
    <Circle
      cx={208}
      cy={160}
      r={26}
      fill={colors.primary}
      stroke={colors.accentSoft}
      strokeWidth={5}
    />
    <Rect x={198} y={157} width={20} height={15} rx={3} fill={colors.onLight} />
    <Path
      d="M202.5 158v-4a5.5 5.5 0 0 1 11 0v4"
      fill="none"
      stroke={colors.onLight}
      strokeWidth={3}
    />
  </>
);

export default CameraArtwork;
