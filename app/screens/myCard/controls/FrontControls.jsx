import { memo } from 'react';
import { View } from 'react-native';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Notice from '../../../components/Notice';
import { describeOmissions } from '../card/cardContent';
import GestureHints from './GestureHints';
import ThemePicker from './ThemePicker';

const FrontControls = ({
  card,
  face,
  payload,
  isCompact,
  isReduceMotionOn,
  shareButton,
  onFlip,
  onEdit,
}) => {
  const canFlip = payload.status === 'ready';
  const isNameMissing = payload.status === 'missingName';
  const notice = canFlip ? describeOmissions(face.frontLayout.omittedFieldNames) : payload.notice;

  return (
    <View className={isCompact ? 'gap-2 px-4 pb-3' : 'gap-4 px-4 pb-4'}>
      {notice ? (
        <Notice icon={isNameMissing ? 'account-edit-outline' : undefined} text={notice} />
      ) : (
        <GestureHints isReduceMotionOn={isReduceMotionOn} />
      )}
      <ThemePicker card={card} monogram={face.content.monogram} isCompact={isCompact} />
      <View className={isCompact ? 'gap-2' : 'gap-2.5'}>
        <Button label="Show QR code" icon="qrcode" isDisabled={!canFlip} onPress={onFlip} />
        <ButtonRow>
          {shareButton}
          <Button
            label={isNameMissing ? 'Add your name' : 'Edit profile'}
            icon="pencil-outline"
            variant={canFlip ? 'secondary' : 'primary'}
            onPress={onEdit}
          />
        </ButtonRow>
      </View>
    </View>
  );
};

export default memo(FrontControls);
