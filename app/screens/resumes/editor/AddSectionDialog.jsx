import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import Dialog from '../../../modals/Dialog';
import { OPTIONAL_SECTION_IDS, SECTION_TITLES } from '../../../resumes/sections';
import { getSectionForm } from '../sectionForms';

/** Answers with the id of a section that `sections` lacks, or with 'custom'. */
const AddSectionDialog = ({ sections, onAnswer }) => {
  const missingIds = OPTIONAL_SECTION_IDS.filter(
    (id) => !sections.some((section) => section.id === id),
  );
  return (
    <Dialog title="Add a section" onClose={() => onAnswer(null)}>
      <View className="flex-row flex-wrap gap-2">
        {[...missingIds, 'custom'].map((id) => {
          const title = SECTION_TITLES[id] ?? 'Your own';
          return (
            <Touchable
              key={id}
              label={title}
              onPress={() => onAnswer(id)}
              className="min-h-12 min-w-[48%] grow flex-row items-center gap-2 rounded-input bg-background px-2.5"
            >
              <Icon name={getSectionForm(id).icon} size={20} />
              <AppText variant="subtitle" weight="semibold" className="shrink">
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
};

export default AddSectionDialog;
