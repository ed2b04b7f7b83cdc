import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import icon from '../../../assets/icons/icon.png';
import AppText from '../../components/AppText';
import Button from '../../components/Button';

const AppIdentity = ({ onShowLicenses }) => (
  <View className="mt-3 items-center">
    <Image source={icon} alt="" aria-hidden style={styles.icon} />
    <AppText variant="subtitle" weight="bold" className="mt-1.5">
      {appConfig.expo.name}
    </AppText>
    <AppText variant="metadata" color="secondary">{`Version ${appConfig.expo.version}`}</AppText>
    <Button variant="text" size="compact" label="Licenses" onPress={onShowLicenses} />
  </View>
);

const styles = StyleSheet.create({ icon: { width: 44, height: 44, borderRadius: 10 } });

export default AppIdentity;
