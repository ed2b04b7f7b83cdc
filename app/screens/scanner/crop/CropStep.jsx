import { useState } from 'react';
import { View } from 'react-native';
import Spinner from '../../../components/Spinner';
import StackHeader from '../../../components/StackHeader';
import HintPill from '../HintPill';
import UnreadablePhoto from '../UnreadablePhoto';
import { usePromiseResult } from '../usePromiseResult';
import { useStepBack } from '../useStepBack';
import CropEditor from './CropEditor';
import DarkScreen from './DarkScreen';
import GroupEditor from './GroupEditor';
import { listInitialOutlines } from './newOutline';

/**
 * Loads a photo with `loadPhoto` and lets the user adjust its corners. With `onConfirmGroup`, a
 * photo of several cards shows them all and a missed one can be added; without it, only the
 * central one shows.
 */
const CropStep = ({
  draft,
  loadPhoto,
  cancelLabel,
  onCancel,
  onConfirm,
  onConfirmGroup,
  headerActions,
}) => {
  const { value: loadedPhoto, error } = usePromiseResult(loadPhoto);
  const [editedPhoto, setEditedPhoto] = useState(null);
  const photo = editedPhoto ?? loadedPhoto;
  const editorProps = { draft, initialPhoto: photo, cancelLabel, onCancel };
  useStepBack(onCancel);

  const startGroup = (singlePhoto) =>
    setEditedPhoto({ ...singlePhoto, groupOutlines: listInitialOutlines(singlePhoto) });

  if (onConfirmGroup && photo?.groupOutlines.length > 0) {
    return (
      <DarkScreen>
        <GroupEditor
          {...editorProps}
          selectsLast={editedPhoto !== null}
          onConfirm={onConfirmGroup}
          headerActions={headerActions}
          onUseWholePhoto={setEditedPhoto}
        />
      </DarkScreen>
    );
  }

  return (
    <DarkScreen>
      <StackHeader title="Adjust crop" onLeave={onCancel} actions={headerActions} />
      {photo && (
        <CropEditor
          {...editorProps}
          onConfirm={onConfirm}
          onAddCard={onConfirmGroup && startGroup}
        />
      )}
      {error && (
        <UnreadablePhoto
          message={error.message}
          button={{ label: cancelLabel, onPress: onCancel }}
        />
      )}
      {!photo && !error && (
        <View className="flex-1 justify-center gap-3 bg-backdrop">
          <Spinner aria-hidden />
          <HintPill text="Finding the card…" />
        </View>
      )}
    </DarkScreen>
  );
};

export default CropStep;
