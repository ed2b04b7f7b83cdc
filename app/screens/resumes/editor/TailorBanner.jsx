import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';

const TailorBanner = ({ resumeId }) => {
  const navigation = useNavigation();
  return (
    <Touchable
      label="Tailor for a job"
      onPress={() => navigation.navigate('ApplicationEdit', { resumeId })}
      className="flex-row items-center gap-3 rounded-surface bg-accent-soft py-2.5 pl-4 pr-3"
    >
      <Icon name="target" color="accentStrong" />
      <View className="flex-1">
        <AppText variant="rowTitle" color="accentStrong">
          Tailor for a job
        </AppText>
        <AppText variant="subtitle" color="accentStrong">
          Paste a posting and see what matches
        </AppText>
      </View>
      <Icon name="chevron-right" color="accentStrong" />
    </Touchable>
  );
};

export default TailorBanner;
