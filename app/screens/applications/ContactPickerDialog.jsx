import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import DividedList from '../../components/DividedList';
import TextField from '../../components/form/TextField';
import CheckboxMark from '../../components/CheckboxMark';
import { getDisplayName } from '../../contacts/displayName';
import { searchContacts } from '../../contacts/search/searchContacts';
import { useAppStore } from '../../hooks/useAppStore';
import Dialog from '../../modals/Dialog';
import ListRow, { ROW_TEXT_INSET } from './ListRow';
import Monogram from './Monogram';

const MAX_ROW_COUNT = 20;

/**
 * Lists `suggestedContacts` and the newest contacts, or the matches of a search. With `checkedIds`
 * the rows are checkboxes. `onSelect` gets the pressed contact.
 */
const ContactPickerDialog = ({ suggestedContacts, checkedIds, onSelect, ...dialogProps }) => {
  const contacts = useAppStore((state) => state.contacts);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const matches = useMemo(() => {
    const candidates = deferredQuery
      ? Object.values(searchContacts(contacts, deferredQuery)).flat()
      : [...suggestedContacts, ...contacts.slice(0, MAX_ROW_COUNT)];
    return [...new Set(candidates)].slice(0, MAX_ROW_COUNT);
  }, [contacts, deferredQuery, suggestedContacts]);

  const getCheckboxProps = (isChecked) => ({
    role: 'checkbox',
    'aria-checked': isChecked,
    trailing: <CheckboxMark isChecked={isChecked} />,
  });

  return (
    <Dialog {...dialogProps}>
      <TextField label="Search contacts" kind="search" value={query} onChangeText={setQuery} />
      {matches.length === 0 && (
        <AppText variant="subtitle" color="secondary" className="text-center">
          {deferredQuery ? 'No contact matches that.' : 'Scan a card or add a contact first.'}
        </AppText>
      )}
      <View className="-mx-3.5">
        <DividedList inset={ROW_TEXT_INSET}>
          {matches.map((contact) => (
            <ListRow
              key={contact.id}
              leading={<Monogram name={getDisplayName(contact)} isPerson />}
              title={getDisplayName(contact)}
              subtitle={contact.company || contact.jobTitle}
              onPress={() => onSelect(contact)}
              {...(checkedIds && getCheckboxProps(checkedIds.has(contact.id)))}
            />
          ))}
        </DividedList>
      </View>
    </Dialog>
  );
};

export default ContactPickerDialog;
