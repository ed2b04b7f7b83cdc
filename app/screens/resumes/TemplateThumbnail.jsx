import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import Photo from '../../components/Photo';
import { useDisplayFonts } from '../../hooks/useDisplayFonts';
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

const TextLine = ({ x, y, width, text, align, style }) => {
  const isFontReady = useDisplayFonts([getFontFamily(style)]);
  if (!isFontReady) return null;
  const [textAnchor, fraction] = ANCHORS[align];
  return (
    <Text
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
};

// A line loads its font when it mounts, so another face needs another key.
const renderText = (item, index) => <TextLine key={`${item.style.face} ${index}`} {...item} />;

const renderBox = ({ x, y, width, height, radii, color }, key) => (
  <Rect key={key} x={x} y={y} width={width} height={height} rx={Math.max(...radii)} fill={color} />
);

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
  const strokes = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => {
    const left = Math.round(x + index * characterWidth);
    return `M${left} ${Math.round(y)}h${Math.round(word.length * characterWidth)}v-${height}H${left}z`;
  });
  return strokes.join('');
}

/** Returns one path for each color. */
function renderStrokes(textItems) {
  const pathsByColor = {};
  for (const item of textItems) {
    const { color } = item.style;
    pathsByColor[color] = (pathsByColor[color] ?? '') + getWordStrokes(item);
  }
  return Object.entries(pathsByColor).map(([color, path]) => (
    <Path key={color} d={path} fill={color} opacity={STROKE_OPACITY} />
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
        {getItems('box').map(renderBox)}
        {getItems('outline').map(renderOutline)}
        {getItems('text').filter(isLegible).map(renderText)}
        {renderStrokes(getItems('text').filter((item) => !isLegible(item)))}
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
