import { useEffect, useEffectEvent, useState } from 'react';
import Screen from '../../components/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { useGoBack } from '../../hooks/useGoBack';
import { useOverlays } from '../../hooks/useOverlays';
import CaptureReview from './batch/CaptureReview';
import { useRepeatGuard } from './batch/useRepeatGuard';

/** Steps through the captures, from `captureId` on, until each is saved, discarded or skipped. */
const BatchReviewScreen = ({ navigation, route }) => {
  const captures = useAppStore((state) => state.captures);
  const { showSuccess } = useOverlays();
  const goBack = useGoBack();
  const guardRepeat = useRepeatGuard();
  const [orderedIds] = useState(() => {
    const ids = captures.map(({ id }) => id);
    const startIndex = ids.indexOf(route.params.captureId);
    return [...ids.slice(startIndex), ...ids.slice(0, startIndex)];
  });
  const [skippedIds, setSkippedIds] = useState([]);

  const capturesById = new Map(captures.map((capture) => [capture.id, capture]));
  const index = orderedIds.findIndex((id) => capturesById.has(id) && !skippedIds.includes(id));
  const capture = capturesById.get(orderedIds[index]);

  const finishReview = useEffectEvent(() => {
    if (captures.length > 0) return goBack();
    showSuccess('All cards reviewed');
    return navigation.popToTop();
  });
  useEffect(() => {
    if (index < 0) finishReview();
  }, [index]);

  if (!capture) return <Screen />;
  return (
    <CaptureReview
      key={capture.id}
      capture={capture}
      title={`Card ${index + 1} of ${orderedIds.length}`}
      guardRepeat={guardRepeat}
      onSkip={() => setSkippedIds([...skippedIds, capture.id])}
    />
  );
};

export default BatchReviewScreen;
