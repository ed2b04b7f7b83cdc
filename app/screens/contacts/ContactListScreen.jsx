import { memo, useCallback } from 'react';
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
import ListHeader from './list/ListHeader';
import ListNotices from './list/ListNotices';
import NoMatches from './list/NoMatches';
import SelectionActions from './list/SelectionActions';
import SelectionHeader from './list/SelectionHeader';
import { useContactFilter } from './list/useContactFilter';
import { useSelection } from './list/useSelection';

// A search keystroke renders this screen twice, so its parts are memoized.
const MemoizedFloatingButton = memo(FloatingButton);

const ContactListScreen = ({ navigation }) => {
  const hasContacts = useAppStore((state) => state.contacts.length > 0);
  const filter = useContactFilter();
  const selection = useSelection(filter.sections);
  const startImport = useContactImport();
  const openScanner = useCallback(() => navigation.navigate('Scanner'), [navigation]);
  const addContact = useCallback(() => navigation.navigate('ContactEdit'), [navigation]);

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
        <ListHeader onSelect={selection.startSelection} onAdd={addContact} />
      )}
      <ContactFilters
        query={filter.query}
        setQuery={filter.setQuery}
        tag={filter.tag}
        isDueOnly={filter.isDueOnly}
        setChip={filter.setChip}
        hasNextSteps={filter.hasNextSteps}
        dueCount={filter.dueCount}
      />
      <ListNotices />
      <View className="flex-1">
        <ContactList
          sections={filter.sections}
          query={filter.appliedQuery}
          showsNextSteps={filter.isDueOnly}
          hasIndex={filter.hasIndex}
          filterKey={filter.key}
          selectedIds={selection.selectedIds}
          onToggle={selection.toggleContact}
          emptyState={filter.sections.length === 0 && <NoMatches filter={filter} />}
        />
        {!selection.isActive && (
          <MemoizedFloatingButton label="Scan" icon="line-scan" onPress={openScanner} />
        )}
      </View>
      {selection.isActive && <SelectionActions selection={selection} />}
    </Screen>
  );
};

export default ContactListScreen;
