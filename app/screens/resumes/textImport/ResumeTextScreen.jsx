import { useState } from 'react';
import { Keyboard } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import FormSection from '../../../components/form/FormSection';
import PasteButton from '../../../components/form/PasteButton';
import TextField from '../../../components/form/TextField';
import ScrollArea from '../../../components/ScrollArea';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useUnsavedChangesGuard } from '../../../forms/useUnsavedChangesGuard';
import { ResumeImportError } from '../../../resumes/imports/importedResume';
import { importParsedResume, parseResumeText } from '../../../resumes/imports/text/parseResumeText';
import { useImportedResumeCreation } from '../useImportedResumeCreation';
import ParsedResumeReview from './ParsedResumeReview';

/** Takes pasted text and shows what it holds. A picked file starts at the review. */
const ResumeTextScreen = ({ navigation, route }) => {
  const [text, setText] = useState(route.params?.text ?? '');
  const [parsed, setParsed] = useState(route.params?.parsed ?? null);
  const [errorText, setErrorText] = useState('');
  const createImportedResume = useImportedResumeCreation();
  const allowLeaving = useUnsavedChangesGuard(Boolean(text.trim()));

  const changeText = (newText) => {
    setText(newText);
    setErrorText('');
  };

  const reviewText = () => {
    if (!text.trim()) return setErrorText('Paste the text of your resume');
    try {
      setParsed(parseResumeText(text));
    } catch (error) {
      if (!(error instanceof ResumeImportError)) throw error;
      return setErrorText(error.message);
    }
    return Keyboard.dismiss();
  };

  const createResume = async () => {
    const resume = await createImportedResume(importParsedResume(parsed));
    allowLeaving();
    navigation.replace('ResumeEditor', { resumeId: resume.id });
  };

  if (parsed) {
    return (
      <Screen>
        <StackHeader title="Check your resume" leading="close" />
        <ScrollArea key="review" isAboveBar>
          <ParsedResumeReview parsed={parsed} onChange={setParsed} />
          <Button
            variant="quiet"
            size="compact"
            icon="pencil-outline"
            label="Edit the text"
            onPress={() => setParsed(null)}
          />
        </ScrollArea>
        <Footer>
          <Button label="Create resume" onPress={createResume} />
        </Footer>
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader
        title="Paste text"
        leading="close"
        actions={<Button size="small" label="Next" onPress={reviewText} />}
      />
      <ScrollArea key="text">
        <FormSection>
          <AppText variant="subtitle" color="secondary">
            Open your PDF or Word file, press and hold a word, choose Select All, and copy. You can
            check everything before it is saved.
          </AppText>
          <TextField
            label="Resume text"
            labelAccessory={<PasteButton getCurrentText={() => text} onPaste={changeText} />}
            value={text}
            onChangeText={changeText}
            errorText={errorText}
            lineCount={10}
            scrollEnabled
            numberOfLines={10}
            autoCorrect={false}
            placeholder="Paste the text here"
          />
        </FormSection>
      </ScrollArea>
    </Screen>
  );
};

export default ResumeTextScreen;
