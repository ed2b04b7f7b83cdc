import { View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import Illustration from '../../components/Illustration';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { useContactImport } from './importing/useContactImport';
import ContactFilters from './list/ContactFilters';
import ContactList from './list/ContactList';
import ListNotices from './list/ListNotices';
import NoMatches from './list/NoMatches';
import SelectionActions from './list/SelectionActions';
import SelectionHeader from './list/SelectionHeader';
import { useContactFilter } from './list/useContactFilter';
import { useSelection } from './list/useSelection';

const ContactListScreen = ({ navigation }) => {
  const hasContacts = useAppStore((state) => state.contacts.length > 0);
  const filter = useContactFilter();
  const selection = useSelection(filter.sections);
  const startImport = useContactImport();
  const openScanner = () => navigation.navigate('Scanner');
  const addContact = () => navigation.navigate('ContactEdit');

  if (!hasContacts) {
    return (
      <Screen>
        <TabHeader title="Contacts" />
        <ListNotices />
        <EmptyState
          illustration={<Illustration name="contacts" />}
          title="No contacts yet"
          message="Scan a business card and Deckle fills in the details. Everything stays on this phone."
        >
          <Button label="Scan" icon="line-scan" onPress={openScanner} />
          <Button label="Add" icon="plus" variant="secondary" onPress={addContact} />
          <Button label="Import" icon="tray-arrow-down" variant="text" onPress={startImport} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <TabHeader
          title="Contacts"
          hasDivider={false}
          action={
            <View className="flex-row">
              <Button
                label="Select"
                variant="text"
                size="small"
                onPress={selection.startSelection}
              />
              <Button label="Add" icon="plus" variant="tonal" size="small" onPress={addContact} />
            </View>
          }
        />
      )}
      <ContactFilters filter={filter} />
      <ListNotices />
      <View className="flex-1">
        {filter.sections.length > 0 ? (
          <ContactList
            sections={filter.sections}
            query={filter.appliedQuery}
            showsNextSteps={filter.isDueOnly}
            hasIndex={filter.hasIndex}
            filterKey={filter.key}
            selectedIds={selection.selectedIds}
            onToggle={selection.toggleContact}
          />
        ) : (
          <NoMatches filter={filter} />
        )}
        {!selection.isActive && (
          <FloatingButton label="Scan" icon="line-scan" onPress={openScanner} />
        )}
      </View>
      {selection.isActive && <SelectionActions selection={selection} />}
    </Screen>
  );
};

export default ContactListScreen;
