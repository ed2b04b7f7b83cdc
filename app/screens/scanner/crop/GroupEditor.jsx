import { useState } from 'react';
import { View } from 'react-native';
import StackHeader from '../../../components/StackHeader';
import { getFullFrameCorners } from '../../../scanning/geometry';
import { formatCount } from '../../../utils/text';
import HintPill from '../HintPill';
import CropCanvas from './CropCanvas';
import CropFooter from './CropFooter';
import GroupCard from './GroupCard';
import { createNewOutline } from './newOutline';
import { useBusyAction } from './useBusyAction';

/**
 * Lets the user drop, adjust and add the outlines of a photo with several cards. With
 * `selectsLast`, the user has just added the last one.
 */
const GroupEditor = ({
  draft,
  initialPhoto,
  selectsLast,
  headerActions,
  cancelLabel,
  onCancel,
  onConfirm,
  onUseWholePhoto,
}) => {
  const [photo, setPhoto] = useState(initialPhoto);
  const [droppedIndexes, setDroppedIndexes] = useState([]);
  const [selectedIndex, setSelectedIndex] = useState(
    selectsLast ? initialPhoto.groupOutlines.length - 1 : null,
  );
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
    const outline = createNewOutline(photo, photo.groupOutlines);
    setPhoto({ ...photo, groupOutlines: [...photo.groupOutlines, outline] });
    setSelectedIndex(cards.length);
  };

  return (
    <>
      <StackHeader
        title={
          selectsLast
            ? 'Outline each card'
            : `${formatCount(initialPhoto.groupOutlines.length, 'card')} found`
        }
        actions={headerActions}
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
        <HintPill
          text={
            selectedIndex === null
              ? 'Tap a card to adjust it, or uncheck to drop it'
              : 'Drag the corners to the card’s edges'
          }
        />
      </View>
      <CropFooter
        onRotate={async () => setPhoto(await draft.rotatePhoto(photo))}
        onAddCard={addCard}
        onUseWholePhoto={() =>
          onUseWholePhoto({ ...photo, corners: getFullFrameCorners(photo), groupOutlines: [] })
        }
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
