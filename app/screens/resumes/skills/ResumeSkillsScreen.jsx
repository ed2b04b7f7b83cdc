import { useState } from 'react';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import IconButton from '../../../components/IconButton';
import ScrollArea from '../../../components/ScrollArea';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { getSectionEntries, groupSkills } from '../../../resumes/sections';
import { listNewSkills } from '../../../resumes/skills';
import ActionPair from '../ActionPair';
import NameDialog from '../NameDialog';
import { useResume } from '../useResume';
import { useSaveOnExit } from '../useSaveOnExit';
import { useSections } from '../useSections';
import SkillGroup from './SkillGroup';
import SkillInput from './SkillInput';

const ResumeSkillsScreen = ({ navigation, route }) => {
  const { resumeId } = route.params;
  const { resume, entries } = useResume(resumeId);
  const { items, renameSection } = useSections(resume, entries);
  const addSkills = useAppStore((state) => state.addSkills);
  const { showDialog, showError } = useOverlays();
  const skills = getSectionEntries(entries, 'skill');
  // The group that shows the input. A new group is stored with its first skill.
  const [openGroupName, setOpenGroupName] = useState(skills.length === 0 ? '' : null);
  const [text, setText] = useState('');

  const groups = groupSkills(skills);
  const storedGroup = groups.find(({ name }) => name === openGroupName);
  if (!storedGroup && (openGroupName !== null || groups.length === 0)) {
    groups.push({ name: openGroupName ?? '', entries: [] });
  }
  const newSkills = listNewSkills(text, storedGroup?.entries ?? []);

  const saveTypedSkills = async () => {
    try {
      if (newSkills.length > 0) await addSkills(resumeId, openGroupName, newSkills);
    } catch (error) {
      showError(error);
      return false;
    }
    setText((currentText) => (currentText === text ? '' : currentText));
    return true;
  };
  useSaveOnExit({ hasChanges: newSkills.length > 0, saveForm: saveTypedSkills });

  const openGroup = async (name) => {
    if (await saveTypedSkills()) setOpenGroupName(name);
  };

  const addGroup = async () => {
    const name = await showDialog(NameDialog, {
      title: 'Add a group',
      label: 'Name',
      onSave: (value) => value,
    });
    if (name) await openGroup(name);
  };

  return (
    <Screen>
      <StackHeader
        title={items.find(({ id }) => id === 'skill').title}
        actions={
          <IconButton
            icon="rename-outline"
            label="Rename section"
            onPress={() => renameSection('skill')}
            className="-mr-2.5"
          />
        }
      />
      <ScrollArea isAboveBar>
        {groups.map((group) => (
          <SkillGroup
            key={group.name}
            resumeId={resumeId}
            group={group}
            isAdding={group.name === openGroupName}
            onStartAdding={() => openGroup(group.name)}
            onRename={(name) => group.name === openGroupName && setOpenGroupName(name)}
          >
            <SkillInput
              text={text}
              newCount={newSkills.length}
              onChangeText={setText}
              onAdd={saveTypedSkills}
            />
          </SkillGroup>
        ))}
      </ScrollArea>
      <Footer>
        <ActionPair>
          <Button variant="text" size="compact" icon="plus" label="Add group" onPress={addGroup} />
          <Button
            variant="quiet"
            size="compact"
            icon="swap-vertical"
            label="Reorder"
            isDisabled={skills.length < 2}
            onPress={() => navigation.navigate('ResumeReorder', { resumeId, sectionId: 'skill' })}
          />
        </ActionPair>
      </Footer>
    </Screen>
  );
};

export default ResumeSkillsScreen;
