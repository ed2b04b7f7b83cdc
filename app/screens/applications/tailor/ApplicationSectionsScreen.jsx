import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollArea from '../../../components/ScrollArea';
import StackHeader from '../../../components/StackHeader';
import { useAppStore } from '../../../hooks/useAppStore';
import { getSections } from '../../../resumes/sections';
import { moveItem } from '../../../utils/moveItem';
import ReorderList from '../../resumes/ReorderList';
import { getSectionItems } from '../../resumes/sectionForms';
import { useApplication } from '../useApplication';

const ApplicationSectionsScreen = ({ route }) => {
  const { application, documents } = useApplication(route.params.applicationId);
  const updateApplication = useAppStore((state) => state.updateApplication);
  const sections = getSections(documents.resume.resume, documents.resume.entries);
  const sectionIds = sections.map(({ id }) => id);
  const saveOrder = (ids) => updateApplication(application.id, { sectionIds: ids });

  return (
    <Screen>
      <StackHeader title="Section order" />
      <ScrollArea hasInputs={false}>
        <ReorderList
          items={getSectionItems(sections)}
          onMove={({ id }, offset) =>
            saveOrder(moveItem(sectionIds, sectionIds.indexOf(id), offset))
          }
        />
        {application.sectionIds && (
          <Button
            variant="text"
            icon="restore"
            label="Use the resume’s order"
            onPress={() => saveOrder(null)}
          />
        )}
      </ScrollArea>
    </Screen>
  );
};

export default ApplicationSectionsScreen;
