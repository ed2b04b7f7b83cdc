import { View } from 'react-native';
import FormTextField from '../../../components/form/FormTextField';
import ScrollArea from '../../../components/ScrollArea';
import { getSectionEntries, SECTION_TITLES } from '../../../resumes/sections';
import { formatCount } from '../../../utils/text';
import { SECTION_FORMS } from '../sectionForms';
import EntryList from './EntryList';
import PersonalFields from './PersonalFields';
import ResumeTools from './ResumeTools';
import SectionCard from './SectionCard';

function formatEntryCount(entries) {
  const visibleCount = entries.filter((entry) => !entry.hidden).length;
  if (visibleCount < entries.length) return `${visibleCount} of ${entries.length}`;
  return entries.length > 0 ? String(entries.length) : '';
}

const EditPane = ({ resume, entries, openSection, onOpenSection, saveForm }) => {
  const wordCount = resume.summary.match(/\S+/g)?.length;
  const getToggleProps = (section) => ({
    isOpen: section === openSection,
    onToggle: () => onOpenSection(section === openSection ? null : section),
  });

  return (
    <ScrollArea>
      <View className="gap-2">
        <SectionCard
          icon="account-outline"
          title="Personal info"
          valueText={resume.personal.name}
          {...getToggleProps('personal')}
        >
          <PersonalFields />
        </SectionCard>
        <SectionCard
          icon="text"
          title="Summary"
          valueText={wordCount && formatCount(wordCount, 'word')}
          {...getToggleProps('summary')}
        >
          <FormTextField
            name="summary"
            label="About you"
            lineCount={5}
            placeholder="Two or three sentences on what you do and what you have achieved"
            className="p-4"
          />
        </SectionCard>
        {resume.sectionOrder.map((section) => {
          const sectionEntries = getSectionEntries(entries, section);
          return (
            <SectionCard
              key={section}
              icon={SECTION_FORMS[section].icon}
              title={SECTION_TITLES[section]}
              valueText={formatEntryCount(sectionEntries)}
              {...getToggleProps(section)}
            >
              <EntryList resumeId={resume.id} section={section} entries={sectionEntries} />
            </SectionCard>
          );
        })}
      </View>
      <ResumeTools resume={resume} saveForm={saveForm} />
    </ScrollArea>
  );
};

export default EditPane;
