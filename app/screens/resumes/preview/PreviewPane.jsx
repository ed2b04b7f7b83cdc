import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Footer from '../../../components/Footer';
import IconButton from '../../../components/IconButton';
import Spinner from '../../../components/Spinner';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatCount } from '../../../utils/text';
import PageList from './PageList';
import PaperSizeButton from './PaperSizeButton';
import PdfActions from './PdfActions';
import TemplateSwitcher from './TemplateSwitcher';
import { usePreviewPdf } from './usePreviewPdf';

const FAILURE_TITLE = 'The preview didn’t load';

const PreviewPane = ({ resume, entries, onEditField }) => {
  const { pdf, status, retryRender, reportError } = usePreviewPdf(resume, entries);
  const [isZoomed, setIsZoomed] = useState(false);
  const toggleZoom = () => setIsZoomed(!isZoomed);
  useAnnouncement(status === 'failed' && FAILURE_TITLE);

  return (
    <>
      {status === 'failed' ? (
        <EmptyState title={FAILURE_TITLE} message="Your resume is saved.">
          <Button variant="tonal" icon="refresh" label="Try again" onPress={retryRender} />
        </EmptyState>
      ) : (
        <View className="flex-1">
          <View className="flex-row items-center pl-4 pr-1.5">
            <AppText variant="label" color="secondary" aria-live="polite" className="flex-1">
              {status === 'ready' ? formatCount(pdf.pageCount, 'page') : 'Preparing pages…'}
            </AppText>
            <PaperSizeButton resume={resume} />
            <IconButton
              icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={isZoomed ? 'Zoom out' : 'Zoom in'}
              onPress={toggleZoom}
            />
          </View>
          {pdf ? (
            <PageList
              pdf={pdf}
              isZoomed={isZoomed}
              onToggleZoom={toggleZoom}
              onError={reportError}
            />
          ) : (
            <Spinner aria-hidden size="large" style={{ flex: 1 }} />
          )}
        </View>
      )}
      <Footer>
        {!isZoomed && <TemplateSwitcher resume={resume} />}
        <PdfActions resume={resume} entries={entries} onEditField={onEditField} />
      </Footer>
    </>
  );
};

export default PreviewPane;
