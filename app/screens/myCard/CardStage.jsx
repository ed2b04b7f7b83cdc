import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { buildQrPayload } from '../../contacts/qrPayload';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useServices } from '../../hooks/useServices';
import { useCardFace } from './card/useCardFace';
import BackControls from './controls/BackControls';
import ControlPanel from './controls/ControlPanel';
import FrontControls from './controls/FrontControls';
import InteractiveCard from './InteractiveCard';
import { useFlip } from './motion/useFlip';
import { useStageLayout } from './motion/useStageLayout';
import QrSideEffects from './QrSideEffects';
import ShareButton from './share/ShareButton';

/** The own `card` with the controls of its visible side. A new `qrRequestId` shows the QR side. */
const CardStage = ({ card, qrRequestId, onEdit }) => {
  const { haptics } = useServices();
  const isReduceMotionOn = useReduceMotion();
  const { layout, onViewportLayout, onFrontControlsLayout, onBackControlsLayout } =
    useStageLayout();
  const face = useCardFace(card);
  const payload = useMemo(() => buildQrPayload(card), [card]);
  const canFlip = payload.status === 'ready';

  const [isFlipped, setIsFlipped] = useState(Boolean(qrRequestId));
  const [handledRequestId, setHandledRequestId] = useState(qrRequestId);
  if (qrRequestId !== handledRequestId) {
    setHandledRequestId(qrRequestId);
    if (qrRequestId) setIsFlipped(true);
  }
  // A restore or another chip can replace the card while the QR side is showing.
  if (isFlipped && !canFlip) setIsFlipped(false);
  // The QR side and its controls mount at the first flip.
  const [hasFlipped, setHasFlipped] = useState(isFlipped);
  if (isFlipped && !hasFlipped) setHasFlipped(true);
  const { progress, isFlipping } = useFlip(isFlipped, isReduceMotionOn);
  const toggleSide = useCallback(() => {
    if (!canFlip || isFlipping) return;
    haptics.signalImpact();
    setIsFlipped(!isFlipped);
  }, [canFlip, haptics, isFlipped, isFlipping]);
  // On a short screen the flip button is below the fold, and the code must be in full view.
  const scrollRef = useRef(null);
  useEffect(() => {
    if (isFlipped) scrollRef.current.scrollTo({ y: 0 });
  }, [isFlipped]);
  const flip = { progress, isFlipped, isFlipping, hasFlipped, toggleSide };
  const { contentHeight } = isFlipped ? layout.back : layout.front;
  const shareButton = useMemo(
    () =>
      payload.status !== 'missingName' && <ShareButton card={card} face={face} payload={payload} />,
    [card, face, payload],
  );

  return (
    <ScrollView
      ref={scrollRef}
      className="flex-1"
      alwaysBounceVertical={false}
      onLayout={onViewportLayout}
    >
      {isFlipped && <QrSideEffects onFlipBack={toggleSide} />}
      <View className="overflow-hidden" style={{ height: contentHeight }}>
        <InteractiveCard
          face={face}
          payload={payload}
          layout={layout}
          flip={flip}
          isReduceMotionOn={isReduceMotionOn}
        />
        <ControlPanel side="front" flip={flip} onLayout={onFrontControlsLayout}>
          <FrontControls
            card={card}
            face={face}
            shareButton={shareButton}
            payload={payload}
            isCompact={layout.isCompact}
            isReduceMotionOn={isReduceMotionOn}
            onFlip={toggleSide}
            onEdit={onEdit}
          />
        </ControlPanel>
        {hasFlipped && (
          <ControlPanel side="back" flip={flip} onLayout={onBackControlsLayout}>
            <BackControls
              card={card}
              shareButton={shareButton}
              notice={canFlip ? payload.notice : ''}
              isCompact={layout.isCompact}
              onFlip={toggleSide}
            />
          </ControlPanel>
        )}
      </View>
    </ScrollView>
  );
};

export default CardStage;
