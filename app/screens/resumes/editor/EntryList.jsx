import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import ReorderableRow from '../ReorderableRow';
import { SECTION_FORMS } from '../sectionForms';
import EntryRow from './EntryRow';

const EntryList = ({ resumeId, section, entries }) => {
  const navigation = useNavigation();
  const openEntry = useCallback(
    (entryId) => navigation.navigate('ResumeEntry', { resumeId, section, entryId }),
    [navigation, resumeId, section],
  );
  return (
    <>
      {entries.map((entry, index) => (
        <ReorderableRow key={entry.id}>
          <EntryRow entry={entry} index={index} count={entries.length} onOpen={openEntry} />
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
