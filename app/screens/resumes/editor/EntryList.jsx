import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { isRemovableSection } from '../../../resumes/sections';
import { getSectionForm } from '../sectionForms';
import EntryRow from './EntryRow';

const EntryList = ({ resumeId, sectionId, entries, onRename, onDelete }) => {
  const navigation = useNavigation();
  const openEntry = useCallback(
    (entryId) => navigation.navigate('ResumeEntry', { resumeId, sectionId, entryId }),
    [navigation, resumeId, sectionId],
  );
  return (
    <>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onOpen={openEntry} />
      ))}
      <View className="flex-row flex-wrap justify-between pb-1 pl-10 pr-2">
        <Button
          variant="text"
          size="compact"
          icon="plus"
          label={`Add ${getSectionForm(sectionId).noun}`}
          onPress={() => openEntry()}
        />
        <View className="flex-row">
          <Button variant="quiet" size="compact" label="Rename" onPress={onRename} />
          {isRemovableSection(sectionId) && (
            <IconButton
              icon="trash-can-outline"
              size={20}
              label="Delete section"
              onPress={onDelete}
            />
          )}
        </View>
      </View>
    </>
  );
};

export default EntryList;
