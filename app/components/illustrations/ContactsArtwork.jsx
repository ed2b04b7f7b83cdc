import { Circle, G, Path, Rect } from 'react-native-svg';

const CARD =
  'M71 68H210l2 3 0 4 2 2-1 4 2 6 1 6-2 5 2 4 1 6-2 5v10l-2 6-1 7 1 4 3 6-2 3-1 7-3 4H71a9 9 0 0 1-9-9V77a9 9 0 0 1 9-9Z';
const DECKLE_EDGE = 'M200 68h15l3 4v5l2 7 1 7-2 8 3 8-4 6 2 9-3 7 2 5v5l2 7-4 6 2 4-4 4h-15Z';
const FRAME =
  'M36 54v-12q0-10 10-10h12M222 32h12q10 0 10 10v12M244 162v12q0 10-10 10h-12M58 184h-12q-10 0-10-10v-12';

/** A stack of cards inside the scanner's frame. */
const ContactsArtwork = ({ colors }) => (
  <>
    <Rect
      x={80}
      y={51}
      width={118}
      height={70}
      rx={9}
      fill={colors.secondary}
      transform="rotate(-7 140 90)"
    />
    <Rect
      x={71}
      y={59}
      width={137}
      height={70}
      rx={9}
      fill={colors.primary}
      transform="rotate(-3.5 140 90)"
    />
    <Path d={CARD} fill={colors.onLight} opacity={0.08} transform="translate(0 4)" />
    <Path d={DECKLE_EDGE} fill={colors.primaryPressed} />
    <Path d={CARD} fill={colors.paper} />
    <Circle cx={91} cy={96} r={14} fill={colors.primary} />
    <Circle cx={91} cy={92} r={4.6} fill={colors.paper} />
    <Path d="M83 104a8.5 7.5 0 0 1 16 0q-8 5-16 0Z" fill={colors.paper} />
    <G fill="none" stroke={colors.onLight} strokeLinecap="round">
      <Path d="M118 91h64" strokeWidth={8} />
      <Path d="M117 104h41M80 130h87M80 142h59" strokeWidth={5} opacity={0.14} />
    </G>
    <Path d={FRAME} fill="none" stroke={colors.primary} strokeWidth={4} strokeLinecap="round" />
  </>
);

export default ContactsArtwork;
