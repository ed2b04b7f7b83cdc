import { useEffect, useRef } from 'react';
import { FlatList, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/useTheme';

const MARGIN = 8;
// At this width the smallest text of a template is about 11 points high.
const ZOOMED_PAGE_WIDTH = 720;
// The part of the viewport above the first page past the target.
const TARGET_END_FRACTION = 0.6;

const ExcessOverlay = ({ pageTarget }) => (
  <View className="absolute inset-0 items-end">
    <View className="absolute inset-0 bg-warning-outline opacity-20" />
    <View className="rounded-bl-input bg-warning-soft px-2 py-0.5">
      <AppText variant="tag" color="warningText" maxFontSizeMultiplier={1.2}>
        Past page {pageTarget}
      </AppText>
    </View>
  </View>
);

function getPageWidth(scale, area, aspectRatio) {
  if (scale === 'zoomed') return ZOOMED_PAGE_WIDTH;
  const maxWidth = scale === 'page' ? (area.height - 2 * MARGIN) * aspectRatio : ZOOMED_PAGE_WIDTH;
  return Math.max(1, Math.min(area.width - 2 * MARGIN, maxWidth));
}

/**
 * The pages of `pdf`. `scale` is 'page' (a whole page shows), 'width' or 'zoomed'. With
 * `missedPageTarget`, the pages after it are tinted and the list scrolls to the first of them.
 */
const PageList = ({ pdf, scale, missedPageTarget, onToggleZoom, onError }) => {
  const { shadows } = useTheme();
  const { Page } = useServices().pdfViewer;
  const listRef = useRef(null);
  const [area, onAreaLayout] = useLayoutSize();
  const width = getPageWidth(scale, area, pdf.aspectRatio);
  const height = width / pdf.aspectRatio;
  const pageIndexes = Array.from({ length: pdf.pageCount }, (_, pageIndex) => pageIndex);
  const targetEnd = (missedPageTarget ?? 0) * (height + MARGIN);
  const offset = Math.max(0, targetEnd - area.height * TARGET_END_FRACTION);
  const scrollToTarget = () => listRef.current.scrollToOffset({ offset, animated: false });

  useEffect(() => {
    listRef.current.scrollToOffset({ offset, animated: false });
  }, [offset]);

  const renderPage = ({ item: pageIndex }) => (
    <Pressable
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pdf.pageCount}`}
      onPress={onToggleZoom}
      className="self-center bg-paper"
      style={{ width, height, marginBottom: MARGIN, boxShadow: shadows.card }}
    >
      <Page uri={pdf.uri} pageIndex={pageIndex} style={StyleSheet.absoluteFill} onError={onError} />
      {Boolean(missedPageTarget) && pageIndex >= missedPageTarget && (
        <ExcessOverlay pageTarget={missedPageTarget} />
      )}
    </Pressable>
  );

  return (
    <View className="flex-1" onLayout={onAreaLayout}>
      <ScrollView horizontal scrollEnabled={scale === 'zoomed'} className="flex-1">
        <FlatList
          ref={listRef}
          data={pageIndexes}
          keyExtractor={String}
          renderItem={renderPage}
          initialNumToRender={3}
          windowSize={3}
          nestedScrollEnabled
          onContentSizeChange={missedPageTarget ? scrollToTarget : undefined}
          contentContainerStyle={{ paddingTop: MARGIN }}
          style={{ width: Math.max(area.width, width + 2 * MARGIN), height: area.height }}
        />
      </ScrollView>
    </View>
  );
};

export default PageList;
