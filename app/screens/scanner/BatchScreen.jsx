import { useCallback, useContext, useState } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import EmptyState from '../../components/EmptyState';
import Footer from '../../components/Footer';
import IconButton from '../../components/IconButton';
import Illustration from '../../components/Illustration';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { StoreContext } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { countCards } from '../../scanning/batch/batchCards';
import { getReadyValues, saveReadyCaptures } from '../../scanning/batch/readyCaptures';
import { formatCount, joinNonEmpty } from '../../utils/text';
import BatchList from './batch/BatchList';
import CaptureRetake from './batch/CaptureRetake';
import { useBatchCards } from './batch/useBatchCards';
import { useCaptureDiscard } from './batch/useCaptureDiscard';
import { useDuplicateIds } from './batch/useDuplicateIds';

const describeSaving = ({ savedCount, duplicateCount }) =>
  joinNonEmpty(
    [
      `Saved ${formatCount(savedCount, 'contact')}`,
      duplicateCount > 0 && `${formatCount(duplicateCount, 'duplicate')} left to review`,
    ],
    '. ',
  );

/** Lists the cards that are not contacts yet. */
const BatchScreen = ({ navigation }) => {
  const store = useContext(StoreContext);
  const cards = useBatchCards();
  const { showSuccess } = useOverlays();
  const discardCaptures = useCaptureDiscard();
  const [isSaving, setIsSaving] = useState(false);
  const [retakenId, setRetakenId] = useState(null);
  const duplicateIds = useDuplicateIds(cards, !isSaving);
  const isReady = (card) => getReadyValues(card) && !duplicateIds.includes(card.id);
  const readyIds = cards.filter(isReady).map(({ id }) => id);
  const otherIds = cards.filter((card) => !isReady(card)).map(({ id }) => id);
  const reviewedIds = otherIds.length > 0 ? otherIds : readyIds;
  const openReview = useCallback(
    (captureId, captureIds) => navigation.navigate('BatchReview', { captureId, captureIds }),
    [navigation],
  );

  const leaveIfDone = () => {
    if (store.getState().captures.length === 0 && navigation.isFocused()) navigation.popToTop();
  };

  const saveAll = async () => {
    setIsSaving(true);
    const counts = await saveReadyCaptures(store, readyIds).finally(() => setIsSaving(false));
    showSuccess(describeSaving(counts));
    leaveIfDone();
  };

  const discardAll = async () => {
    await discardCaptures(cards);
    leaveIfDone();
  };

  if (retakenId) return <CaptureRetake captureId={retakenId} onClose={() => setRetakenId(null)} />;

  if (cards.length === 0) {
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
        title={formatCount(countCards(cards), 'scanned card')}
        hasDivider={false}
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
      <BatchList
        cards={cards}
        duplicateIds={duplicateIds}
        isDisabled={isSaving}
        onOpen={openReview}
        onRetake={setRetakenId}
      />
      <Footer>
        <ButtonRow>
          <Button
            label={`Review ${reviewedIds.length}`}
            aria-label={`Review ${formatCount(reviewedIds.length, 'card')}`}
            variant={readyIds.length > 0 ? 'secondary' : 'primary'}
            isDisabled={isSaving}
            onPress={() => openReview(reviewedIds[0], reviewedIds)}
          />
          {readyIds.length > 0 && (
            <Button
              label={`Save ${readyIds.length} ready`}
              aria-label={`Save ${formatCount(readyIds.length, 'ready card')}`}
              icon="check-all"
              isBusy={isSaving}
              onPress={saveAll}
            />
          )}
        </ButtonRow>
      </Footer>
    </Screen>
  );
};

export default BatchScreen;
