import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import LinkButton from '../LinkButton';

const REPLACE_CONFIRMATION = {
  icon: 'clipboard-outline',
  title: 'Replace this text?',
  message: 'The text that you copied takes its place.',
  confirmLabel: 'Replace',
};
const NO_TEXT_MESSAGE = 'Copy the text first, and allow pasting if your phone asks.';

/**
 * A field's `labelAccessory` that passes the clipboard's text to `onPaste`. It asks first if
 * `getCurrentText` returns another text.
 */
const PasteButton = ({ getCurrentText, onPaste }) => {
  const { clipboard } = useServices();
  const { confirm, showError } = useOverlays();

  const pasteText = async () => {
    const text = await clipboard.readText();
    if (!text.trim()) return showError(NO_TEXT_MESSAGE);
    const isReplacement = !['', text.trim()].includes(getCurrentText().trim());
    if (isReplacement && !(await confirm(REPLACE_CONFIRMATION))) return null;
    return onPaste(text);
  };

  return (
    <LinkButton icon="clipboard-outline" label="Paste" onPress={pasteText} className="-my-3 pl-3" />
  );
};

export default PasteButton;
