import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../../components/Button';
import DividedList from '../../../components/DividedList';
import Footer from '../../../components/Footer';
import ScrollArea from '../../../components/ScrollArea';
import Surface from '../../../components/Surface';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { DELETE_CONFIRMATION } from '../../../modals/confirmations';
import { getSectionEntries } from '../../../resumes/sections';
import { formatCount } from '../../../utils/text';
import ActionPair from '../ActionPair';
import NameDialog from '../NameDialog';
import { describeEntryCount, describeSummary } from '../sectionForms';
import SectionRow from '../SectionRow';
import { useSections } from '../useSections';
import AddSectionDialog from './AddSectionDialog';
import EntryList from './EntryList';
import TailorBanner from './TailorBanner';

const EditPane = ({ resume, entries, openSectionId, onOpenSection }) => {
  const navigation = useNavigation();
  const { device } = useServices();
  const { showDialog, confirm } = useOverlays();
  const deleteResumeSection = useAppStore((state) => state.deleteResumeSection);
  const { sections, items, saveSections, renameSection } = useSections(resume, entries);
  const openScreen = (routeName, params) =>
    navigation.navigate(routeName, { resumeId: resume.id, ...params });

  const addSection = async (id, title = '') => {
    await saveSections([...sections, { id, title }]);
    onOpenSection(id);
  };

  const chooseSection = async () => {
    const sectionId = await showDialog(AddSectionDialog, { sections });
    if (sectionId === 'custom') {
      const onSave = (title) => addSection(device.createUuid(), title);
      await showDialog(NameDialog, { title: 'Your own section', label: 'Heading', onSave });
    } else if (sectionId) await addSection(sectionId);
  };

  const confirmDeletion = async ({ id, title }, entryCount) => {
    const question = {
      ...DELETE_CONFIRMATION,
      title: `Delete ${title}?`,
      message: `This also deletes ${formatCount(entryCount, 'entry')} and can’t be undone.`,
    };
    if (entryCount === 0 || (await confirm(question))) await deleteResumeSection(resume.id, id);
  };

  const renderSection = (item) => {
    const { id, ...rowProps } = item;
    if (id === 'summary') {
      const valueText = describeSummary(resume.summary);
      return (
        <SectionRow
          key={id}
          {...rowProps}
          valueText={valueText}
          onPress={() => openScreen('ResumeSummary')}
        />
      );
    }
    const sectionEntries = getSectionEntries(entries, id);
    const valueText = describeEntryCount(sectionEntries);
    if (id === 'skill') {
      return (
        <SectionRow
          key={id}
          {...rowProps}
          valueText={valueText}
          onPress={() => openScreen('ResumeSkills')}
        />
      );
    }
    const isOpen = id === openSectionId;
    return (
      <View key={id}>
        <SectionRow
          {...rowProps}
          valueText={valueText}
          isOpen={isOpen}
          onPress={() => onOpenSection(isOpen ? null : id)}
        />
        {isOpen && (
          <EntryList
            resumeId={resume.id}
            sectionId={id}
            entries={sectionEntries}
            onRename={() => renameSection(id)}
            onDelete={() => confirmDeletion(item, sectionEntries.length)}
          />
        )}
      </View>
    );
  };

  return (
    <>
      <ScrollArea hasInputs={false} isAboveBar>
        <TailorBanner resumeId={resume.id} />
        <Surface>
          <DividedList inset={50}>
            <SectionRow
              icon="account-outline"
              title="Personal info"
              valueText={resume.personal.name || 'Add your name'}
              onPress={() => openScreen('ResumePersonal')}
            />
            {items.map(renderSection)}
          </DividedList>
        </Surface>
      </ScrollArea>
      <Footer>
        <ActionPair>
          <Button
            variant="text"
            size="compact"
            icon="plus"
            label="Add section"
            onPress={chooseSection}
          />
          <Button
            variant="quiet"
            size="compact"
            icon="swap-vertical"
            label="Reorder"
            onPress={() => openScreen('ResumeReorder', { sectionId: openSectionId })}
          />
        </ActionPair>
      </Footer>
    </>
  );
};

export default EditPane;
