import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { buildQrPayload } from '../../contacts/qrPayload';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useServices } from '../../hooks/useServices';
import { getCardContent } from './card/cardContent';
import BackControls from './controls/BackControls';
import ControlPanel from './controls/ControlPanel';
import FrontControls from './controls/FrontControls';
import InteractiveCard from './InteractiveCard';
import { useFlip } from './motion/useFlip';
import { useStageLayout } from './motion/useStageLayout';

/** The card of `profile` with the controls of its visible side. */
const CardStage = ({ profile, onEdit }) => {
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const isReduceMotionOn = useReduceMotion();
  const { layout, onViewportLayout, onFrontControlsLayout, onBackControlsLayout } =
    useStageLayout();
  const content = useMemo(() => getCardContent(profile), [profile]);
  const payload = useMemo(() => buildQrPayload(profile), [profile]);
  const canFlip = payload.status === 'ready';

  const [isFlipped, setIsFlipped] = useState(false);
  // A restore can replace the profile while the QR side is showing.
  if (isFlipped && !canFlip) setIsFlipped(false);
  const { progress, isFlipping } = useFlip(isFlipped, isReduceMotionOn);
  const toggleSide = () => {
    if (!canFlip || isFlipping) return;
    haptics.signalImpact();
    setIsFlipped(!isFlipped);
  };
  const flip = { progress, isFlipped, isFlipping, toggleSide };
  useAndroidBack(toggleSide, isFlipped && isFocused);

  return (
    <ScrollView className="flex-1" alwaysBounceVertical={false} onLayout={onViewportLayout}>
      <View className="overflow-hidden" style={{ height: layout.contentHeight }}>
        <InteractiveCard
          profile={profile}
          content={content}
          payload={payload}
          layout={layout}
          flip={flip}
          isReduceMotionOn={isReduceMotionOn}
        />
        <ControlPanel side="front" flip={flip} onLayout={onFrontControlsLayout}>
          <FrontControls
            profile={profile}
            monogram={content.monogram}
            payload={payload}
            isCompact={layout.isCompact}
            isReduceMotionOn={isReduceMotionOn}
            onFlip={toggleSide}
            onEdit={onEdit}
          />
        </ControlPanel>
        <ControlPanel side="back" flip={flip} onLayout={onBackControlsLayout}>
          <BackControls
            notice={canFlip ? payload.notice : ''}
            isCompact={layout.isCompact}
            onFlip={toggleSide}
          />
        </ControlPanel>
      </View>
    </ScrollView>
  );
};

export default CardStage;
