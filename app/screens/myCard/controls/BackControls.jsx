import { memo } from 'react';
import { View } from 'react-native';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Notice from '../../../components/Notice';
import DetailsRow from './DetailsRow';

const BackControls = ({ card, notice, isCompact, shareButton, onFlip }) => (
  <View className={isCompact ? 'gap-2 px-4 pb-3' : 'gap-2.5 px-4 pb-4'}>
    {Boolean(notice) && <Notice text={notice} />}
    <DetailsRow card={card} />
    <ButtonRow>
      {shareButton}
      <Button label="Flip back" icon="sync" variant="secondary" onPress={onFlip} />
    </ButtonRow>
  </View>
);

export default memo(BackControls);
