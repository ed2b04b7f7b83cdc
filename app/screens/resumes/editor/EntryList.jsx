import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import ReorderableRow from '../ReorderableRow';
import { SECTION_FORMS } from '../sectionForms';
import EntryRow from './EntryRow';

const EntryList = ({ resumeId, section, entries }) => {
  const navigation = useNavigation();
  const openEntry = (entryId) => navigation.navigate('ResumeEntry', { resumeId, section, entryId });
  return (
    <>
      {entries.map((entry, index) => (
        <ReorderableRow key={entry.id}>
          <EntryRow
            entry={entry}
            index={index}
            count={entries.length}
            onOpen={() => openEntry(entry.id)}
          />
          <Divider />
        </ReorderableRow>
      ))}
      <Button
        variant="text"
        size="compact"
        icon="plus"
        label={`Add ${SECTION_FORMS[section].noun}`}
        onPress={() => openEntry()}
        className="ml-2 self-start"
      />
    </>
  );
};

export default EntryList;
