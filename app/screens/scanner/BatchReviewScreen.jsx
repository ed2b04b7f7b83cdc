import { useEffect, useEffectEvent, useState } from 'react';
import Screen from '../../components/Screen';
import { useGoBack } from '../../hooks/useGoBack';
import { useOverlays } from '../../hooks/useOverlays';
import CaptureReview from './batch/CaptureReview';
import { useBatchCards } from './batch/useBatchCards';

/** Steps through the cards with `captureIds`, or all, from `captureId` on, until each is done. */
const BatchReviewScreen = ({ navigation, route }) => {
  const cards = useBatchCards();
  const { showSuccess } = useOverlays();
  const goBack = useGoBack();
  const [ids] = useState(() => route.params.captureIds ?? cards.map(({ id }) => id));
  const [skippedIds, setSkippedIds] = useState([]);

  const startIndex = ids.indexOf(route.params.captureId);
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  const card = [...ids.slice(startIndex), ...ids.slice(0, startIndex)]
    .filter((id) => !skippedIds.includes(id))
    .map((id) => cardsById.get(id))
    .find(Boolean);

  const finishReview = useEffectEvent(() => {
    if (cards.length > 0) return goBack();
    showSuccess('All cards reviewed');
    return navigation.popToTop();
  });
  useEffect(() => {
    if (!card) finishReview();
  }, [card]);

  if (!card) return <Screen />;
  return (
    <CaptureReview
      key={card.id}
      card={card}
      title={`Card ${ids.indexOf(card.id) + 1} of ${ids.length}`}
      onSkip={() => setSkippedIds([...skippedIds, card.id])}
    />
  );
};

export default BatchReviewScreen;
