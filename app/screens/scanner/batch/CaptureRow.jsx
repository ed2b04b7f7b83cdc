import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Photo from '../../../components/Photo';
import Touchable from '../../../components/Touchable';
import { useStoredImageSource } from '../../../hooks/useStoredImageSource';
import { getReadyValues } from '../../../scanning/batch/readyCaptures';

const THUMBNAIL_STYLE = { width: 72, height: 42 };

const DEFECT_TEXTS = { blurred: 'Blurred. Needs a check', truncated: 'Photo is incomplete' };

function describeFailure({ scan, failure }) {
  if (!scan) return 'Can’t open this photo';
  return failure ? 'Couldn’t be read' : 'No text found';
}

function describeStatus(capture, isDuplicate) {
  if (capture.status === 'queued')
    return { text: 'Waiting to be read', icon: 'timer-sand', color: 'muted' };
  if (capture.status === 'failed') {
    return {
      text: describeFailure(capture),
      icon: 'alert-circle',
      color: 'dangerText',
    };
  }
  if (isDuplicate)
    return { text: 'Already a contact', icon: 'account-multiple', color: 'warningText' };
  return getReadyValues(capture)
    ? { text: 'Ready to save', icon: 'check-circle', color: 'success' }
    : {
        text: DEFECT_TEXTS[capture.photoDefect] ?? 'Needs a check',
        icon: 'alert',
        color: 'warningText',
      };
}

const CaptureRow = ({ capture, number, isDuplicate, isDisabled, onOpen }) => {
  const source = useStoredImageSource(capture.cardImageUri);
  const { text, icon, color } = describeStatus(capture, isDuplicate);
  const name = capture.scan?.fields.fullName || capture.scan?.fields.company || `Card ${number}`;

  return (
    <Touchable
      label={`${name}, ${text}`}
      isDisabled={isDisabled}
      onPress={() => onOpen(capture.id)}
      className="mt-2 flex-row items-center gap-3 rounded-surface bg-surface py-3 pl-3.5 pr-2"
    >
      <View
        className="items-center justify-center overflow-hidden rounded-thumbnail border border-divider bg-background"
        style={THUMBNAIL_STYLE}
      >
        {source ? (
          <Photo source={source} recyclingKey={capture.id} style={THUMBNAIL_STYLE} />
        ) : (
          <Icon name="image-outline" color="outlineStrong" />
        )}
      </View>
      <View className="flex-1">
        <AppText variant="rowTitle" numberOfLines={1}>
          {name}
        </AppText>
        <View className="flex-row items-center gap-1">
          <Icon name={icon} size={16} color={color} />
          <AppText variant="subtitle" color={color} className="shrink">
            {text}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
};

export default memo(CaptureRow);
