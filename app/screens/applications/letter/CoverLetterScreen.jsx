import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import StackHeader from '../../../components/StackHeader';
import { useAppStore } from '../../../hooks/useAppStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { useServices } from '../../../hooks/useServices';
import { hasLetter, joinBody, splitBody } from '../../../resumes/applications/coverLetter';
import { getDocuments } from '../../../resumes/applications/documents';
import { letterFormSchema } from '../../../resumes/applications/formSchemas';
import { getLetterPhrases } from '../../../resumes/applications/letterPhrases';
import Autosave from '../../resumes/Autosave';
import PagePreview from '../../resumes/preview/PagePreview';
import { useApplication } from '../useApplication';
import LetterFields from './LetterFields';

const MODES = [
  { value: 'edit', label: 'Edit', icon: 'pencil-outline' },
  { value: 'preview', label: 'Preview', icon: 'eye-outline' },
];

/** A new letter starts with the greeting and closing of the resume's language. */
function getFormValues(application, source) {
  const { body, ...values } = application.coverLetter;
  const phrases = hasLetter(application) ? values : getLetterPhrases(source);
  return {
    ...values,
    greeting: values.greeting || phrases.greeting,
    closing: values.closing || phrases.closing,
    paragraphs: splitBody(body),
  };
}

const getCoverLetter = ({ paragraphs, ...values }) => ({ ...values, body: joinBody(paragraphs) });

const LetterPreview = ({ application, source, values }) => {
  const regionCode = useServices().device.getRegionCode();
  const [{ letter }] = useState(() =>
    getDocuments({ ...application, coverLetter: getCoverLetter(values) }, source, regionCode),
  );
  if (letter) return <PagePreview {...letter} />;
  return <EmptyState title="Nothing to show yet" message="Write a paragraph, then look again." />;
};

const CoverLetterScreen = ({ route }) => {
  const { application, source } = useApplication(route.params.applicationId);
  const updateApplication = useAppStore((state) => state.updateApplication);
  const [mode, setMode] = useState('edit');
  const goBack = useGoBack();
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(letterFormSchema),
    defaultValues: getFormValues(application, source),
  });
  const storeLetter = (values) =>
    updateApplication(application.id, { coverLetter: getCoverLetter(values) });

  const changeMode = (nextMode) => {
    Keyboard.dismiss();
    setMode(nextMode);
  };
  const saveLetter = async () => {
    if (await form.trigger()) goBack();
    else setMode('edit');
  };

  return (
    <Screen>
      <StackHeader
        title="Cover letter"
        actions={<Button size="small" label="Save" onPress={saveLetter} />}
      >
        <View className="px-4 pb-3 pt-1">
          <SegmentedControl options={MODES} value={mode} onChange={changeMode} />
        </View>
      </StackHeader>
      {mode === 'edit' ? (
        <LetterFields form={form} application={application} source={source} />
      ) : (
        <LetterPreview application={application} source={source} values={form.getValues()} />
      )}
      <Autosave form={form} schema={letterFormSchema} onSave={storeLetter} />
    </Screen>
  );
};

export default CoverLetterScreen;
