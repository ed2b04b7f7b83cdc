import Screen from '../../../components/Screen';
import ScrollArea from '../../../components/ScrollArea';
import StackHeader from '../../../components/StackHeader';
import SettingsRow from '../SettingsRow';
import SettingsSection from '../SettingsSection';
import { BUNDLED_WORK_SECTIONS } from './bundledWorks';

const LicensesScreen = ({ navigation }) => (
  <Screen>
    <StackHeader title="Licenses" />
    <ScrollArea hasInputs={false}>
      {BUNDLED_WORK_SECTIONS.map(({ title, works }) => (
        <SettingsSection key={title} title={title} dividerInset={16}>
          {works.map(({ id, name, license }) => (
            <SettingsRow
              key={id}
              title={name}
              subtitle={license.name}
              onPress={() => navigation.navigate('License', { workId: id })}
            />
          ))}
        </SettingsSection>
      ))}
    </ScrollArea>
  </Screen>
);

export default LicensesScreen;
