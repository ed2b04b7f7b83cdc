import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useContext, useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Footer from '../../components/Footer';
import IconButton from '../../components/IconButton';
import Illustration from '../../components/Illustration';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import Surface from '../../components/Surface';
import { StoreContext, useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { getReadyValues, saveReadyCaptures } from '../../scanning/batch/readyCaptures';
import { formatCount, joinNonEmpty } from '../../utils/text';
import BatchProgress from './batch/BatchProgress';
import BatchRetry from './batch/BatchRetry';
import CaptureRow from './batch/CaptureRow';
import { useCaptureDiscard } from './batch/useCaptureDiscard';
import { useDuplicateIds } from './batch/useDuplicateIds';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingVertical: 12 };

const describeSaving = ({ savedCount, duplicateCount }) =>
  joinNonEmpty(
    [
      `Saved ${formatCount(savedCount, 'contact')}`,
      duplicateCount > 0 && `${formatCount(duplicateCount, 'duplicate')} left to review`,
    ],
    '. ',
  );

/** Lists the captures that are not contacts yet. */
const BatchScreen = ({ navigation }) => {
  const store = useContext(StoreContext);
  const captures = useAppStore((state) => state.captures);
  const { showSuccess } = useOverlays();
  const discardCaptures = useCaptureDiscard();
  const [isSaving, setIsSaving] = useState(false);
  const duplicateIds = useDuplicateIds(captures, useIsFocused() && !isSaving);
  const readyCaptures = captures.filter(
    (capture) => getReadyValues(capture) && !duplicateIds.includes(capture.id),
  );
  const openReview = useCallback(
    (captureId) => navigation.navigate('BatchReview', { captureId }),
    [navigation],
  );

  const leaveIfDone = () => {
    if (store.getState().captures.length === 0 && navigation.isFocused()) navigation.popToTop();
  };

  const saveAll = async () => {
    setIsSaving(true);
    const captureIds = readyCaptures.map(({ id }) => id);
    const counts = await saveReadyCaptures(store, captureIds).finally(() => setIsSaving(false));
    showSuccess(describeSaving(counts));
    leaveIfDone();
  };

  const discardAll = async () => {
    await discardCaptures(captures);
    leaveIfDone();
  };

  if (captures.length === 0) {
    return (
      <Screen>
        <StackHeader title="Scanned cards" />
        <EmptyState
          illustration={<Illustration name="contacts" />}
          title="No cards waiting"
          message="Everything you scanned has been reviewed."
        >
          <Button label="Done" onPress={() => navigation.popToTop()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader
        title="Scanned cards"
        actions={
          <IconButton
            icon="trash-can-outline"
            label="Discard all"
            isDisabled={isSaving}
            onPress={discardAll}
            className="-mr-2.5"
          />
        }
      />
      <FlashList
        data={captures}
        keyExtractor={(capture) => capture.id}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <Surface className="mb-1 gap-3 p-4">
            <BatchProgress captures={captures} />
            <BatchRetry captures={captures} />
          </Surface>
        }
        renderItem={({ item, index }) => (
          <CaptureRow
            capture={item}
            number={index + 1}
            isDuplicate={duplicateIds.includes(item.id)}
            isDisabled={isSaving}
            onOpen={openReview}
          />
        )}
      />
      <Footer>
        {readyCaptures.length > 0 && (
          <Button
            label={`Save ${formatCount(readyCaptures.length, 'ready card')}`}
            icon="check-all"
            isBusy={isSaving}
            onPress={saveAll}
          />
        )}
        <Button
          label="Review one by one"
          variant={readyCaptures.length > 0 ? 'secondary' : 'primary'}
          isDisabled={isSaving}
          onPress={() => openReview(captures[0].id)}
        />
      </Footer>
    </Screen>
  );
};

export default BatchScreen;
