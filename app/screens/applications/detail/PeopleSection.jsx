import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DividedList from '../../../components/DividedList';
import LinkButton from '../../../components/LinkButton';
import SectionLabel from '../../../components/SectionLabel';
import Surface from '../../../components/Surface';
import { getDisplayName } from '../../../contacts/displayName';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { parseDate } from '../../../utils/dates';
import { formatNumber, joinNonEmpty } from '../../../utils/text';
import ContactPickerDialog from '../ContactPickerDialog';
import ListRow, { ROW_TEXT_INSET } from '../ListRow';
import Monogram from '../Monogram';
import { useLinkedContacts } from '../useLinkedContacts';

const FIRST_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

function describeMeeting({ metAt, metOn, jobTitle }) {
  const month = metOn && format(parseDate(metOn), 'MMM yyyy');
  if (metAt) return joinNonEmpty([`Met at ${metAt}`, month], ' · ');
  return month ? `Met in ${month}` : jobTitle;
}

const LinkDialog = ({ applicationId, onAnswer }) => {
  const application = useAppStore((state) =>
    state.applications.find(({ id }) => id === applicationId),
  );
  const setLinked = useAppStore((state) => state.setApplicationContactLinked);
  const linkedContacts = useLinkedContacts(application);
  // An unlinked contact keeps its row, so that it can be linked again.
  const [suggestedContacts] = useState(linkedContacts);
  const checkedIds = new Set(linkedContacts.map(({ id }) => id));
  return (
    <ContactPickerDialog
      title="People you know here"
      suggestedContacts={suggestedContacts}
      checkedIds={checkedIds}
      onSelect={({ id }) => setLinked(applicationId, id, !checkedIds.has(id))}
      cancelLabel={null}
      onClose={onAnswer}
      confirmButton={{ label: 'Done', onPress: onAnswer }}
    />
  );
};

const PeopleSection = ({ application }) => {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const contacts = useLinkedContacts(application);
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);

  return (
    <View>
      <View className="-mt-1.5 flex-row items-center justify-between gap-2 pr-1">
        <SectionLabel className="shrink">People you know here</SectionLabel>
        <LinkButton
          icon="link-variant"
          label="Link or unlink"
          onPress={() => showDialog(LinkDialog, { applicationId: application.id })}
        />
      </View>
      <Surface>
        <DividedList inset={ROW_TEXT_INSET}>
          {contacts.slice(0, rowCount).map((contact) => (
            <ListRow
              key={contact.id}
              leading={<Monogram name={getDisplayName(contact)} isPerson />}
              title={getDisplayName(contact)}
              subtitle={describeMeeting(contact)}
              onPress={() => navigation.push('ContactDetail', { contactId: contact.id })}
            />
          ))}
          {contacts.length > rowCount && (
            <LinkButton
              icon="chevron-down"
              label={`${formatNumber(contacts.length - rowCount)} more`}
              onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
              className="justify-center"
            />
          )}
        </DividedList>
        {contacts.length === 0 && (
          <AppText variant="subtitle" color="secondary" className="p-4">
            No one yet. Contacts from this company appear here.
          </AppText>
        )}
      </Surface>
    </View>
  );
};

export default PeopleSection;
