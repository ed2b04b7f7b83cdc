import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useAppStore } from '../../../hooks/useAppStore';
import Dialog from '../../../modals/Dialog';
import { SECTION_TITLES } from '../../../resumes/sections';
import MoveButtons from '../MoveButtons';
import ReorderableRow from '../ReorderableRow';
import { selectResume } from '../useResume';

const SectionOrderDialog = ({ resumeId, onAnswer }) => {
  const resume = useAppStore((state) => selectResume(state, resumeId));
  const updateResume = useAppStore((state) => state.updateResume);
  const moveSection = (index, offset) => {
    const sectionOrder = [...resume.sectionOrder];
    sectionOrder.splice(index + offset, 0, ...sectionOrder.splice(index, 1));
    return updateResume(resume.id, { sectionOrder });
  };

  return (
    <Dialog
      title="Section order"
      message="Modern and Executive keep this order within each column."
      cancelLabel={null}
      onClose={onAnswer}
      confirmButton={{ label: 'Done', onPress: onAnswer }}
    >
      <View>
        {resume.sectionOrder.map((section, index) => (
          <ReorderableRow key={section}>
            <View className="-mr-1 flex-row items-center">
              <AppText weight="semibold" className="flex-1">
                {SECTION_TITLES[section]}
              </AppText>
              <MoveButtons
                itemName={SECTION_TITLES[section]}
                index={index}
                count={resume.sectionOrder.length}
                onMove={(offset) => moveSection(index, offset)}
              />
            </View>
          </ReorderableRow>
        ))}
      </View>
    </Dialog>
  );
};

export default SectionOrderDialog;
