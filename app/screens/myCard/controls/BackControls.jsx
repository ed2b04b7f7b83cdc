import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';

const BackControls = ({ notice, isCompact, onFlip }) => (
  <View className={isCompact ? 'gap-2.5 px-4 pb-3' : 'gap-4 px-4 pb-4'}>
    {Boolean(notice) && <Notice text={notice} />}
    {!notice && !isCompact && (
      <AppText variant="subtitle" color="secondary" className="pb-3 text-center">
        {'They only need their phone’s camera.\nNo app, no internet.'}
      </AppText>
    )}
    <Button label="Flip back" icon="sync" variant="secondary" onPress={onFlip} />
  </View>
);

export default BackControls;
