import FormTextField from '../../../components/form/FormTextField';
import LinkButton from '../../../components/LinkButton';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';

const REPLACE_CONFIRMATION = {
  icon: 'clipboard-outline',
  title: 'Replace the posting?',
  message: 'The text that you copied takes the place of this one.',
  confirmLabel: 'Replace',
};
const NO_TEXT_MESSAGE = 'Copy the posting first, and allow pasting if your phone asks.';

/** The field `jobPosting` of `form`, with a button that fills it from the clipboard. */
const PostingField = ({ form, lineCount }) => {
  const { clipboard } = useServices();
  const { confirm, showError } = useOverlays();

  const pastePosting = async () => {
    const text = (await clipboard.readText()).trim();
    if (!text) return showError(NO_TEXT_MESSAGE);
    const currentText = form.getValues('jobPosting').trim();
    if (currentText && currentText !== text && !(await confirm(REPLACE_CONFIRMATION))) return null;
    return form.setValue('jobPosting', text, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <FormTextField
      control={form.control}
      name="jobPosting"
      label="Job posting"
      labelAccessory={
        <LinkButton
          icon="clipboard-outline"
          label="Paste"
          onPress={pastePosting}
          className="-my-3 pl-3"
        />
      }
      lineCount={lineCount}
      scrollEnabled
      numberOfLines={lineCount}
      placeholder="Paste the posting here"
    />
  );
};

export default PostingField;
