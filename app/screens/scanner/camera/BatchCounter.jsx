import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Notice from '../../../components/Notice';
import Surface from '../../../components/Surface';
import Touchable from '../../../components/Touchable';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatCount } from '../../../utils/text';
import BatchProgress from '../batch/BatchProgress';
import { useBatchCards } from '../batch/useBatchCards';
import HintPill from '../HintPill';
import PhotoDefectNotice from '../PhotoDefectNotice';

const BackSwitch = ({ isOn, onChange }) => {
  const color = isOn ? 'onLight' : 'onDark';
  return (
    <Touchable
      role="switch"
      label="Back of previous card"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center gap-2 self-center rounded-full border px-4',
        isOn ? 'border-primary bg-primary' : 'border-outline-strong bg-scrim-strong',
      )}
    >
      <Icon name={isOn ? 'check' : 'rotate-3d-variant'} size={18} color={color} />
      <AppText variant="button" color={color} maxFontSizeMultiplier={1.2} className="shrink">
        Back of previous card
      </AppText>
    </Touchable>
  );
};

/** The batch's progress, below a notice if the latest photo has a defect or several cards. */
const BatchCounter = ({ isBackNext, onChangeIsBackNext, onReview, onConfirmOutlines }) => {
  const captures = useAppStore((state) => state.captures);
  const deleteCaptures = useAppStore((state) => state.deleteCaptures);
  const cards = useBatchCards();
  const [earlierIds] = useState(() => captures.map(({ id }) => id));
  if (captures.length === 0) return <HintPill text="Scan them all, then review" />;

  const { id, frontId, photoDefect, status, cardCount } = captures.at(-1);
  const hasNewDefect = Boolean(photoDefect) && !earlierIds.includes(id);
  const { back } = cards.at(-1);
  const retakePhoto = async () => {
    await deleteCaptures([id]);
    onChangeIsBackNext(frontId !== null);
  };
  return (
    <View className="mx-4 gap-2">
      {hasNewDefect && (
        <PhotoDefectNotice
          key={id}
          defect={photoDefect}
          action={<Button label="Retake" variant="text" size="compact" onPress={retakePhoto} />}
        />
      )}
      {status === 'outlined' && (
        <Notice
          key={id}
          icon="card-multiple-outline"
          text={`${formatCount(cardCount, 'card')} found`}
          action={
            <Button
              label="Check"
              variant="text"
              size="compact"
              onPress={() => onConfirmOutlines(frontId ?? id)}
            />
          }
        />
      )}
      {back && <HintPill text={`Back added to card ${cards.length}`} />}
      {!back && cardCount === 1 && <BackSwitch isOn={isBackNext} onChange={onChangeIsBackNext} />}
      <Surface className="flex-row items-center gap-4 px-3.5 py-2.5">
        <View className="flex-1">
          <BatchProgress cards={cards} />
        </View>
        <Button label="Review" size="small" onPress={onReview} />
      </Surface>
    </View>
  );
};

export default BatchCounter;
