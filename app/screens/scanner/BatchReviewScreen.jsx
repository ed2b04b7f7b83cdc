import { useEffect, useEffectEvent, useState } from 'react';
import Screen from '../../components/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { useGoBack } from '../../hooks/useGoBack';
import { useOverlays } from '../../hooks/useOverlays';
import CaptureReview from './batch/CaptureReview';

/** Steps through the captures, from `captureId` on, until each is saved, discarded or skipped. */
const BatchReviewScreen = ({ navigation, route }) => {
  const captures = useAppStore((state) => state.captures);
  const { showSuccess } = useOverlays();
  const goBack = useGoBack();
  const [ids] = useState(() => captures.map(({ id }) => id));
  const [skippedIds, setSkippedIds] = useState([]);

  const startIndex = ids.indexOf(route.params.captureId);
  const capturesById = new Map(captures.map((capture) => [capture.id, capture]));
  const capture = [...ids.slice(startIndex), ...ids.slice(0, startIndex)]
    .filter((id) => !skippedIds.includes(id))
    .map((id) => capturesById.get(id))
    .find(Boolean);

  const finishReview = useEffectEvent(() => {
    if (captures.length > 0) return goBack();
    showSuccess('All cards reviewed');
    return navigation.popToTop();
  });
  useEffect(() => {
    if (!capture) finishReview();
  }, [capture]);

  if (!capture) return <Screen />;
  return (
    <CaptureReview
      key={capture.id}
      capture={capture}
      title={`Card ${ids.indexOf(capture.id) + 1} of ${ids.length}`}
      onSkip={() => setSkippedIds([...skippedIds, capture.id])}
    />
  );
};

export default BatchReviewScreen;
