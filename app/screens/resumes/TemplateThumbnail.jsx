import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { fitFontSize } from '../../resumes/templates/fontSizes';
import { useTheme } from '../../theme/useTheme';
import { THUMBNAIL_LAYOUTS } from './thumbnailLayouts';

const ASPECT_RATIO = 100 / 141;

const TemplateThumbnail = ({ template, name, width }) => {
  const { shadows } = useTheme();
  const {
    paths,
    name: { width: nameWidth, fontSize, ...nameProps },
  } = THUMBNAIL_LAYOUTS[template];
  const text = name.trim() || 'Your name';
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-thumbnail border border-divider bg-paper"
      style={{ boxShadow: shadows.button }}
    >
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 100 141">
        {paths.map((pathProps, index) => (
          <Path key={index} fill="none" {...pathProps} />
        ))}
        <Text
          {...nameProps}
          fontSize={fitFontSize(text, { width: nameWidth, maxSize: fontSize, minSize: 1 })}
        >
          {text}
        </Text>
      </Svg>
    </View>
  );
};

export default memo(TemplateThumbnail);
