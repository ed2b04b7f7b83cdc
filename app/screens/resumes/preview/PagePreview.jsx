import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import EmptyState from '../../../components/EmptyState';
import Spinner from '../../../components/Spinner';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatCount } from '../../../utils/text';
import PageList from './PageList';
import { usePreviewPdf } from './usePreviewPdf';

const FAILURE_TITLE = 'The preview didn’t load';

/**
 * The PDF of a resume or a letter, which need not be stored. A new `resume`, `entries` or `letter`
 * object renders it again. `scale` and `missedPageTarget` are those of PageList.
 */
const PagePreview = ({ resume, entries, letter, scale = 'width', missedPageTarget }) => {
  const { pdf, status, retryRender, reportError } = usePreviewPdf(resume, entries, letter);
  const [isZoomed, setIsZoomed] = useState(false);
  const toggleZoom = () => setIsZoomed(!isZoomed);
  useAnnouncement(status === 'failed' && FAILURE_TITLE);

  if (status === 'failed') {
    return (
      <EmptyState title={FAILURE_TITLE} message="Your resume is saved.">
        <Button variant="tonal" icon="refresh" label="Try again" onPress={retryRender} />
      </EmptyState>
    );
  }
  if (!pdf) return <Spinner aria-label="Preparing pages" size="large" style={{ flex: 1 }} />;

  const statusText = status === 'ready' ? formatCount(pdf.pageCount, 'page') : 'Updating…';
  return (
    <View className="flex-1">
      <PageList
        pdf={pdf}
        scale={isZoomed ? 'zoomed' : scale}
        missedPageTarget={missedPageTarget}
        onToggleZoom={toggleZoom}
        onError={reportError}
      />
      <View className="absolute bottom-1 right-3">
        <Chip
          text={statusText}
          label={`${isZoomed ? 'Zoom out' : 'Zoom in'}, ${statusText}`}
          trailingIcon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
};

export default PagePreview;
