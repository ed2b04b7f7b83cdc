import { FlatList, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/useTheme';

const MARGIN = 12;
// At this width the smallest text of a template is about 11 points high.
const ZOOMED_PAGE_WIDTH = 720;

/** The pages of `pdf`, each fitted to the available space or, when `isZoomed`, at reading size. */
const PageList = ({ pdf, isZoomed, onToggleZoom, onError }) => {
  const { shadows } = useTheme();
  const { Page } = useServices().pdfViewer;
  const [area, onAreaLayout] = useLayoutSize();
  const fittedWidth = Math.min(area.width - 2 * MARGIN, (area.height - MARGIN) * pdf.aspectRatio);
  const width = isZoomed ? ZOOMED_PAGE_WIDTH : Math.max(1, fittedWidth);
  const pageIndexes = Array.from({ length: pdf.pageCount }, (_, pageIndex) => pageIndex);

  const renderPage = ({ item: pageIndex }) => (
    <Pressable
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pdf.pageCount}`}
      onPress={onToggleZoom}
      className="self-center bg-paper"
      style={{
        width,
        height: width / pdf.aspectRatio,
        marginBottom: MARGIN,
        boxShadow: shadows.card,
      }}
    >
      <Page uri={pdf.uri} pageIndex={pageIndex} style={StyleSheet.absoluteFill} onError={onError} />
    </Pressable>
  );

  return (
    <View className="flex-1" onLayout={onAreaLayout}>
      <ScrollView horizontal scrollEnabled={isZoomed} className="flex-1">
        <FlatList
          data={pageIndexes}
          keyExtractor={String}
          renderItem={renderPage}
          initialNumToRender={2}
          windowSize={3}
          nestedScrollEnabled
          style={{ width: Math.max(area.width, width + 2 * MARGIN), height: area.height }}
        />
      </ScrollView>
    </View>
  );
};

export default PageList;
