import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import FontLoader from '../../components/FontLoader';
import Photo from '../../components/Photo';
import { useStoredImageSource } from '../../hooks/useStoredImageSource';
import { FONT_FACES, getFontName, UNITS_PER_EM } from '../../resumes/layout/fontFaces';
import { useTheme } from '../../theme/useTheme';
import { useResumeLayout } from './useResumeLayout';

// In points on the screen. Smaller text is drawn as strokes, which take far fewer native views.
const MIN_TEXT_SIZE = 2.2;
const STROKE_HEIGHT_EM = 0.5;
const STROKE_OPACITY = 0.55;
const ANCHORS = { left: ['start', 0], center: ['middle', 0.5], right: ['end', 1] };
// The app loads no file for this face.
const SCREEN_FACES = { sourceSerif500: 'sourceSerif400' };

const getFontFamily = ({ face }) => getFontName(FONT_FACES[SCREEN_FACES[face] ?? face]);

function renderText({ x, y, width, text, align, style }, index) {
  const [textAnchor, fraction] = ANCHORS[align];
  return (
    <Text
      key={index}
      x={x + width * fraction}
      y={y}
      textAnchor={textAnchor}
      fontFamily={getFontFamily(style)}
      fontSize={style.size}
      letterSpacing={style.letterSpacing * style.size}
      fill={style.color}
    >
      {text}
    </Text>
  );
}

/** Returns the path data of a box, whose corners all get its largest radius. */
function getBoxPath({ x, y, width, height, radii }) {
  const radius = Math.min(Math.max(...radii), width / 2, height / 2);
  if (radius === 0) return `M${x} ${y}h${width}v${height}H${x}z`;
  const [right, bottom] = [x + width, y + height];
  const arc = `A${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}` +
    `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${x + radius}${arc} ${x} ${bottom - radius}` +
    `V${y + radius}${arc} ${x + radius} ${y}z`
  );
}

function renderOutline({ x, y, height, glyphs, color }) {
  const scale = height / UNITS_PER_EM;
  return glyphs.map((glyph) => (
    <Path
      key={glyph.x}
      d={glyph.path}
      fill={color}
      transform={`matrix(${scale} 0 0 ${-scale} ${x + glyph.x * scale} ${y + height})`}
    />
  ));
}

/** Returns the path data of one stroke for each word, as if all characters had one width. */
function getWordStrokes({ x, y, width, text, style }) {
  const characterWidth = width / text.length;
  const height = (style.size * STROKE_HEIGHT_EM).toFixed(1);
  const baseline = Math.round(y);
  let path = '';
  let index = 0;
  for (const { length } of text.split(' ')) {
    const left = Math.round(x + index * characterWidth);
    path += `M${left} ${baseline}h${Math.round(length * characterWidth)}v-${height}H${left}z`;
    index += length + 1;
  }
  return path;
}

/** Returns one path for each color of `items`, in the order of the colors' first use. */
function renderPaths(items, getPath, opacity) {
  const pathsByColor = {};
  for (const item of items) {
    const { color } = item.style ?? item;
    pathsByColor[color] = (pathsByColor[color] ?? '') + getPath(item);
  }
  return Object.entries(pathsByColor).map(([color, path]) => (
    <Path key={color} d={path} fill={color} opacity={opacity} />
  ));
}

/** The first page of a resume or of its `letter`, in its own template or in `templateId`. */
const TemplateThumbnail = ({ resume, entries, templateId, letter, width }) => {
  const { shadows } = useTheme();
  const photoSource = useStoredImageSource(resume.photoUri);
  const { pages, design } = useResumeLayout(resume, entries, templateId, letter);
  const scale = width / design.width;
  const getItems = (type) => pages[0].items.filter((item) => item.type === type);
  const isLegible = ({ style }) => style.size * scale >= MIN_TEXT_SIZE;
  const legibleItems = getItems('text').filter(isLegible);
  const illegibleItems = getItems('text').filter((item) => !isLegible(item));
  const textStyles = legibleItems.map(({ style }) => ({ fontFamily: getFontFamily(style) }));
  const [photo] = getItems('photo');

  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-thumbnail border border-divider bg-paper"
      style={{ boxShadow: shadows.button }}
    >
      <Svg
        width={width}
        height={design.height * scale}
        viewBox={`0 0 ${design.width} ${design.height}`}
      >
        {renderPaths(getItems('box'), getBoxPath)}
        {getItems('outline').map(renderOutline)}
        <FontLoader textStyles={textStyles}>{legibleItems.map(renderText)}</FontLoader>
        {renderPaths(illegibleItems, getWordStrokes, STROKE_OPACITY)}
      </Svg>
      {photo && (
        <Photo
          source={photoSource}
          style={{
            position: 'absolute',
            left: photo.x * scale,
            top: photo.y * scale,
            width: photo.width * scale,
            height: photo.height * scale,
            borderRadius: (photo.width * scale) / 2,
          }}
        />
      )}
    </View>
  );
};

export default memo(TemplateThumbnail);
