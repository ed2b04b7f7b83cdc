import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

const ResumeListScreen = () => (
  <Screen>
    <TabHeader title="Resumes" />
  </Screen>
);

export default ResumeListScreen;
