import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

const SettingsScreen = () => (
  <Screen>
    <TabHeader title="Settings" />
  </Screen>
);

export default SettingsScreen;
