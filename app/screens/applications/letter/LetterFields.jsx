import { Fragment } from 'react';
import Button from '../../../components/Button';
import FormSection from '../../../components/form/FormSection';
import FormTextField from '../../../components/form/FormTextField';
import LinkButton from '../../../components/LinkButton';
import ScrollArea from '../../../components/ScrollArea';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import OptionDialog from '../../../modals/OptionDialog';
import { hasLetter, splitBody } from '../../../resumes/applications/coverLetter';
import { getLetterPhrases } from '../../../resumes/applications/letterPhrases';
import { joinNonEmpty } from '../../../utils/text';
import ContactPickerDialog from '../ContactPickerDialog';
import { getCompanyName } from '../describeApplications';
import { useLinkedContacts } from '../useLinkedContacts';
import StaleCompanyWarning from './StaleCompanyWarning';

const MAX_EARLIER_LETTER_COUNT = 30;
// Prompts are labels and placeholders, so they never reach the letter's text.
const PROMPTS = [
  {
    label: '1. Why this job, and why them?',
    placeholder: 'Say what drew you to the role, or who you met there.',
  },
  {
    label: '2. What result shows you can do it?',
    placeholder: 'Tell one story with a number that fits the posting.',
  },
  {
    label: '3. What would you like to happen next?',
    placeholder: 'Ask for a conversation, and say when you could start.',
  },
];

const RecipientDialog = ({ application, onAnswer }) => (
  <ContactPickerDialog
    title="Who is it for?"
    suggestedContacts={useLinkedContacts(application)}
    onSelect={onAnswer}
    onClose={() => onAnswer(null)}
  />
);

const LetterFields = ({ form, application, source }) => {
  const { control } = form;
  const applications = useAppStore((state) => state.applications);
  const { showDialog } = useOverlays();
  const earlierApplications = applications
    .filter((other) => other.id !== application.id && hasLetter(other))
    .slice(0, MAX_EARLIER_LETTER_COUNT);
  const setField = (name, value) => form.setValue(name, value, { shouldDirty: true });

  const chooseRecipient = async () => {
    const contact = await showDialog(RecipientDialog, { application });
    if (!contact) return;
    const { recipient, greeting } = form.getValues();
    const suggestedGreetings = ['', recipient.split('\n')[0]].map(
      (name) => getLetterPhrases(source, name).greeting,
    );
    setField('recipient', joinNonEmpty([contact.fullName, contact.jobTitle], '\n'));
    if (!greeting.trim() || suggestedGreetings.includes(greeting)) {
      setField('greeting', getLetterPhrases(source, contact.fullName).greeting);
    }
  };

  const copyEarlierLetter = async () => {
    const hasText = form.getValues('paragraphs').some((paragraph) => paragraph.trim());
    const chosenId = await showDialog(OptionDialog, {
      title: 'Start from an earlier letter',
      message: hasText && 'It replaces the three paragraphs that you have here.',
      options: earlierApplications.map((other) => ({
        value: other.id,
        label: getCompanyName(other),
        description: other.role || undefined,
        icon: 'email-outline',
      })),
    });
    if (!chosenId) return;
    const { company, coverLetter } = earlierApplications.find(({ id }) => id === chosenId);
    splitBody(coverLetter.body).forEach((text, index) => setField(`paragraphs.${index}`, text));
    setField(
      'sourceCompanies',
      [...new Set([company, ...coverLetter.sourceCompanies])].filter(Boolean),
    );
  };

  return (
    <ScrollArea>
      <FormSection>
        <FormTextField
          control={control}
          name="recipient"
          label="Recipient"
          kind="name"
          lineCount={2}
          placeholder="Name and title (optional)"
        />
        <LinkButton
          icon="account-outline"
          label="Choose from Contacts"
          onPress={chooseRecipient}
          className="-my-2.5"
        />
      </FormSection>
      <FormSection>
        <FormTextField control={control} name="greeting" label="Greeting" />
        {PROMPTS.map((prompt, index) => (
          <Fragment key={prompt.label}>
            <FormTextField
              control={control}
              name={`paragraphs.${index}`}
              lineCount={3}
              {...prompt}
            />
            <StaleCompanyWarning
              form={form}
              name={`paragraphs.${index}`}
              company={application.company}
            />
          </Fragment>
        ))}
        <FormTextField control={control} name="closing" label="Closing" />
      </FormSection>
      {earlierApplications.length > 0 && (
        <Button
          variant="quiet"
          icon="history"
          label="Start from an earlier letter"
          onPress={copyEarlierLetter}
        />
      )}
    </ScrollArea>
  );
};

export default LetterFields;
