import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

const ContactListScreen = () => (
  <Screen>
    <TabHeader title="Contacts" />
  </Screen>
);

export default ContactListScreen;
