import { useState } from 'react';
import { View } from 'react-native';
import StackHeader from '../../../components/StackHeader';
import { getBoxCorners, getFullFrameCorners, getSize } from '../../../scanning/geometry';
import { formatCount } from '../../../utils/text';
import HintPill from '../HintPill';
import StepFooter from '../StepFooter';
import CropCanvas from './CropCanvas';
import GroupCard from './GroupCard';
import { useBusyAction } from './useBusyAction';

/** Returns an outline of the size of `corners` in the center of `photo`. */
function createCenteredOutline(photo, corners) {
  const size = getSize(corners);
  const [width, height] = [Math.min(size.width, photo.width), Math.min(size.height, photo.height)];
  return getBoxCorners({
    x: (photo.width - width) / 2,
    y: (photo.height - height) / 2,
    width,
    height,
  });
}

/** Lets the user drop, adjust and add the outlines of a photo with several cards. */
const GroupEditor = ({
  draft,
  initialPhoto,
  cancelLabel,
  onCancel,
  onConfirm,
  onUseWholePhoto,
}) => {
  const [photo, setPhoto] = useState(initialPhoto);
  const [droppedIndexes, setDroppedIndexes] = useState([]);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const cards = photo.groupOutlines.map((corners, index) => ({
    corners,
    isDropped: droppedIndexes.includes(index),
  }));
  const keptOutlines = photo.groupOutlines.filter((_, index) => !cards[index].isDropped);
  const [isConfirming, confirmCards] = useBusyAction(() =>
    onConfirm({ ...photo, groupOutlines: keptOutlines }),
  );

  const keepCard = (index) => setDroppedIndexes(droppedIndexes.filter((other) => other !== index));

  const selectCard = (index) => {
    keepCard(index);
    setSelectedIndex(index);
  };

  const dropCard = (index) => {
    setDroppedIndexes([...droppedIndexes, index]);
    if (index === selectedIndex) setSelectedIndex(null);
  };

  const moveSelectedCorners = (corners) =>
    setPhoto((current) => ({
      ...current,
      groupOutlines: current.groupOutlines.map((outline, index) =>
        index === selectedIndex ? corners : outline,
      ),
    }));

  const addCard = () => {
    const outline = createCenteredOutline(photo, photo.groupOutlines[0]);
    setPhoto({ ...photo, groupOutlines: [...photo.groupOutlines, outline] });
    setSelectedIndex(cards.length);
  };

  return (
    <>
      <StackHeader
        title={`${formatCount(initialPhoto.groupOutlines.length, 'card')} found`}
        onLeave={onCancel}
      />
      <View className="flex-1 bg-backdrop pb-2">
        <CropCanvas
          key={photo.imageUri}
          photo={photo}
          corners={cards[selectedIndex]?.corners}
          otherCards={cards.filter((_, index) => index !== selectedIndex)}
          onChange={moveSelectedCorners}
          renderControls={(layout) =>
            cards.map((card, index) => (
              <GroupCard
                key={index}
                number={index + 1}
                card={card}
                isSelected={index === selectedIndex}
                layout={layout}
                onSelect={() => selectCard(index)}
                onToggle={() => (card.isDropped ? keepCard(index) : dropCard(index))}
              />
            ))
          }
        />
        <HintPill text="Tap a card to adjust it, or uncheck to drop it" />
      </View>
      <StepFooter
        textButtons={[
          {
            label: 'Rotate',
            icon: 'rotate-right',
            onPress: async () => setPhoto(await draft.rotatePhoto(photo)),
          },
          { label: 'Add card', icon: 'plus', onPress: addCard },
          {
            label: 'Whole photo',
            icon: 'fit-to-screen-outline',
            onPress: () =>
              onUseWholePhoto({ ...photo, corners: getFullFrameCorners(photo), groupOutlines: [] }),
          },
        ]}
        secondaryButton={{ label: cancelLabel, onPress: onCancel }}
        primaryButton={{
          label: `Confirm ${formatCount(keptOutlines.length, 'card')}`,
          isDisabled: keptOutlines.length === 0,
          isBusy: isConfirming,
          onPress: confirmCards,
        }}
      />
    </>
  );
};

export default GroupEditor;
