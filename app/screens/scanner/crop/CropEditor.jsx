import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { getFullFrameCorners } from '../../../scanning/geometry';
import HintPill from '../HintPill';
import PhotoDefectNotice from '../PhotoDefectNotice';
import CropCanvas from './CropCanvas';
import CropFooter from './CropFooter';
import { useBusyAction } from './useBusyAction';

const RETAKE_STYLE = { variant: 'primary', icon: 'camera-outline' };
const CONFIRM_ANYWAY_STYLE = { variant: 'secondary', icon: undefined };

const CropEditor = ({ draft, initialPhoto, cancelLabel, onCancel, onConfirm, onAddCard }) => {
  const [photo, setPhoto] = useState(initialPhoto);
  const [isConfirming, confirmCrop] = useBusyAction(() => onConfirm(photo));
  const suggestsRetake = photo.defect === 'blurred' && cancelLabel === 'Retake';
  const hint = photo.hasDetectedEdges
    ? 'Drag the corners to the card’s edges'
    : 'No edges found. Drag the corners.';
  const setCorners = (corners) =>
    setPhoto((current) => ({ ...current, corners, hasWeakOutline: false }));

  // Reading starts at once, so that Confirm is immediate when the corners stay where they are.
  useEffect(() => {
    draft.readCard(initialPhoto);
  }, [draft, initialPhoto]);

  return (
    <>
      <View className="flex-1 bg-backdrop pb-2">
        <CropCanvas
          key={photo.imageUri}
          photo={photo}
          corners={photo.corners}
          onChange={setCorners}
        />
        {photo.defect ? (
          <View className="px-4 pb-2">
            <PhotoDefectNotice defect={photo.defect} />
          </View>
        ) : (
          <HintPill text={hint} />
        )}
      </View>
      <CropFooter
        onRotate={async () => setPhoto(await draft.rotatePhoto(photo))}
        onAddCard={onAddCard && (() => onAddCard(photo))}
        onUseWholePhoto={() => setCorners(getFullFrameCorners(photo))}
        secondaryButton={{
          label: cancelLabel,
          onPress: onCancel,
          ...(suggestsRetake && RETAKE_STYLE),
        }}
        primaryButton={{
          label: 'Confirm',
          icon: 'check',
          ...(suggestsRetake && CONFIRM_ANYWAY_STYLE),
          isBusy: isConfirming,
          onPress: confirmCrop,
        }}
      />
    </>
  );
};

export default CropEditor;
