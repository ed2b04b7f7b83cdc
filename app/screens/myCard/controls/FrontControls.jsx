import { View } from 'react-native';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Notice from '../../../components/Notice';
import GestureHints from './GestureHints';
import ThemePicker from './ThemePicker';

const FrontControls = ({
  profile,
  monogram,
  payload,
  isCompact,
  isReduceMotionOn,
  onFlip,
  onEdit,
}) => {
  const canFlip = payload.status === 'ready';
  const isNameMissing = payload.status === 'missingName';

  const flipButton = (
    <Button
      label={isCompact ? 'QR code' : 'Show QR code'}
      icon="qrcode"
      isDisabled={!canFlip}
      onPress={onFlip}
    />
  );
  const editButton = (
    <Button
      label={isNameMissing ? 'Add your name' : 'Edit profile'}
      icon={isCompact ? undefined : 'pencil-outline'}
      variant={canFlip ? 'secondary' : 'primary'}
      onPress={onEdit}
    />
  );

  return (
    <View className={isCompact ? 'gap-2.5 px-4 pb-3' : 'gap-4 px-4 pb-4'}>
      {canFlip ? (
        <View className={isCompact ? undefined : 'pb-4'}>
          <GestureHints isReduceMotionOn={isReduceMotionOn} />
        </View>
      ) : (
        <Notice icon={isNameMissing ? 'account-edit-outline' : undefined} text={payload.notice} />
      )}
      <ThemePicker selectedThemeId={profile.theme} monogram={monogram} />
      {isCompact ? (
        <ButtonRow>
          {flipButton}
          {editButton}
        </ButtonRow>
      ) : (
        <View className="gap-2.5">
          {flipButton}
          {editButton}
        </View>
      )}
    </View>
  );
};

export default FrontControls;
