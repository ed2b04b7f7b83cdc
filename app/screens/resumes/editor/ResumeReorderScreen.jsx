import { Fragment } from 'react';
import Button from '../../../components/Button';
import ScrollArea from '../../../components/ScrollArea';
import Screen from '../../../components/Screen';
import SectionLabel from '../../../components/SectionLabel';
import StackHeader from '../../../components/StackHeader';
import { useAppStore } from '../../../hooks/useAppStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { getSectionEntries, groupSkills } from '../../../resumes/sections';
import { moveItem } from '../../../utils/moveItem';
import ReorderList from '../ReorderList';
import { describeEntry } from '../sectionForms';
import { useResume } from '../useResume';
import { useSections } from '../useSections';

/** Orders the entries of `sectionId`, and then the sections or, for skills, their groups. */
const ResumeReorderScreen = ({ route }) => {
  const { resumeId, sectionId } = route.params;
  const { resume, entries } = useResume(resumeId);
  const { sections, items, saveSections } = useSections(resume, entries);
  const moveResumeEntry = useAppStore((state) => state.moveResumeEntry);
  const moveSkillGroup = useAppStore((state) => state.moveSkillGroup);
  const goBack = useGoBack();
  const sectionTitle = items.find(({ id }) => id === sectionId)?.title;
  const groups = groupSkills(getSectionEntries(entries, sectionId));

  const entryLists = groups.map((group) => ({
    label: `Entries in ${group.name || sectionTitle}`,
    items: group.entries.map((entry) => ({ id: entry.id, ...describeEntry(entry) })),
    onMove: ({ id }, offset) => moveResumeEntry(id, offset),
  }));
  const groupList = {
    label: 'Groups',
    items: groups.map(({ name }) => ({ id: name, title: name || 'No group' })),
    onMove: ({ id }, offset) => moveSkillGroup(resumeId, id, offset),
  };
  const sectionList = {
    label: 'Sections',
    items,
    onMove: (item, offset) => saveSections(moveItem(sections, items.indexOf(item), offset)),
  };
  const lists = sectionId === 'skill' ? [groupList, ...entryLists] : [...entryLists, sectionList];

  return (
    <Screen>
      <StackHeader
        title="Reorder"
        actions={<Button size="small" label="Done" onPress={goBack} />}
      />
      <ScrollArea hasInputs={false}>
        {lists
          .filter((list) => list.items.length > 1)
          .map(({ label, ...listProps }) => (
            <Fragment key={label}>
              <SectionLabel className="-mb-1 mt-1">{label}</SectionLabel>
              <ReorderList {...listProps} />
            </Fragment>
          ))}
      </ScrollArea>
    </Screen>
  );
};

export default ResumeReorderScreen;
