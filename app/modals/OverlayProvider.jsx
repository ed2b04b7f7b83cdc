import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import Snackbar from '../components/Snackbar';
import { BottomSnackbarContext, OverlayContext } from '../hooks/useOverlays';
import { durationsMs } from '../theme/tokens';
import ConfirmDialog from './ConfirmDialog';

const ERROR_DURATION_FACTOR = 2;

let nextQuestionKey = 0;

function replaceElement(elements, id, element) {
  const nextElements = new Map(elements);
  if (element) nextElements.set(id, element);
  else nextElements.delete(id);
  return nextElements;
}

/** Draws dialogs and the snackbar above `children`. Screen readers reach only the top layer. */
const OverlayProvider = ({ children }) => {
  const [dialogs, setDialogs] = useState(new Map());
  const [snackbar, setSnackbar] = useState(null);
  const [questions, setQuestions] = useState(new Map());

  const overlays = useMemo(() => {
    const showDialog = (Question, props) =>
      new Promise((resolve) => {
        const key = nextQuestionKey++;
        const onAnswer = (answer) => {
          setQuestions((current) => replaceElement(current, key, null));
          resolve(answer);
        };
        const element = <Question key={key} {...props} onAnswer={onAnswer} />;
        setQuestions((current) => replaceElement(current, key, element));
      });
    return {
      showDialog,
      confirm: (props) => showDialog(ConfirmDialog, props),
      setDialog: (id, element) => setDialogs((current) => replaceElement(current, id, element)),
      showSuccess: (text) => setSnackbar({ text, isError: false }),
      showError: (error) => setSnackbar({ text: error?.message ?? String(error), isError: true }),
    };
  }, []);

  useEffect(() => {
    if (!snackbar) return undefined;
    const durationMs = durationsMs.snackbar * (snackbar.isError ? ERROR_DURATION_FACTOR : 1);
    const timer = setTimeout(() => setSnackbar(null), durationMs);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <OverlayContext value={overlays}>
      <View collapsable={false} aria-hidden={dialogs.size > 0} className="flex-1">
        <BottomSnackbarContext value={snackbar?.isError === false}>
          {children}
        </BottomSnackbarContext>
      </View>
      {[...questions.values()]}
      {[...dialogs].map(([id, element], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < dialogs.size - 1}
          className="absolute inset-0"
        >
          {element}
        </View>
      ))}
      {snackbar && <Snackbar {...snackbar} />}
    </OverlayContext>
  );
};

export default OverlayProvider;
