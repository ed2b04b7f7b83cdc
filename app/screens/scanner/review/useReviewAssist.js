import { useOverlays } from '../../../hooks/useOverlays';
import { parseFieldValue } from '../../../scanning/fields/parseFieldValue';
import LineChooserDialog from './LineChooserDialog';

const MULTILINE_FIELD_NAMES = ['address', 'notes'];

// The form shows faxes as rows of the phone list.
const getFieldName = (formPath) => formPath.split('.')[0].replace('faxes', 'phones');

function getGuess(fields, path) {
  const [fieldName, index] = path.split('.');
  const guess = index === undefined ? fields[fieldName] : fields[fieldName][index];
  // The path of a whole list flags a missing value, which the form shows as an empty field.
  if (Array.isArray(guess)) return '';
  return guess?.handle ?? guess;
}

/** Returns the FieldAssistContext value for reviewing `scan` in `form`. */
export function useReviewAssist(form, scan, imageSource) {
  const { showDialog } = useOverlays();

  // A field needs review only while it holds the flagged guess, so an edit clears the mark.
  const needsReview = (formPath, value) =>
    scan.flaggedFields.some(
      (path) =>
        getFieldName(path) === getFieldName(formPath) && getGuess(scan.fields, path) === value,
    );

  const chooseLine = async ({ name, label }) => {
    const fieldName = getFieldName(name);
    const lines = await showDialog(LineChooserDialog, {
      scan,
      imageSource,
      label,
      allowsMultiple: MULTILINE_FIELD_NAMES.includes(fieldName),
    });
    if (!lines) return;
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    const isChosen = (noteLine) => lines.some((line) => line.text === noteLine);
    const remainingNotes = form
      .getValues('notes')
      .split('\n')
      .filter((noteLine) => !isChosen(noteLine));
    const value = parseFieldValue(fieldName, lines.map((line) => line.text).join('\n'));
    if (fieldName === 'notes') {
      form.setValue('notes', [...remainingNotes, value].join('\n').trim(), options);
    } else {
      form.setValue(name, value, options);
      form.setValue('notes', remainingNotes.join('\n'), options);
    }
  };

  return { needsReview, chooseLine: scan.lines.length > 0 ? chooseLine : null };
}
