import { useOverlays } from '../../../hooks/useOverlays';
import { classifyLines } from '../../../scanning/fields/classifyLines';
import LineChooserDialog from './LineChooserDialog';

const MULTILINE_FIELD_NAMES = ['address', 'notes'];

const getFieldName = (formPath) => formPath.split('.')[0];

function getGuess(fields, path) {
  const [fieldName, index] = path.split('.');
  const guess = index === undefined ? fields[fieldName] : fields[fieldName][index];
  return guess?.handle ?? guess;
}

/** Returns the value that `lines` give the field, such as a number without its "Tel:" label. */
function extractValue(fieldName, lines) {
  const text = lines.map((line) => line.text).join('\n');
  if (!['phones', 'emails', 'website'].includes(fieldName)) return text;
  return [classifyLines(lines).fields[fieldName]].flat()[0] || text;
}

/** Returns the FieldAssistContext value for reviewing `scan` in `form`. */
export function useReviewAssist(form, scan, imageSource) {
  const { showDialog } = useOverlays();

  // A field is doubtful only while it holds the doubtful guess, so an edit clears the mark.
  const isDoubtful = (formPath, value) =>
    scan.doubtfulFields.some(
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
    const value = extractValue(fieldName, lines);
    if (fieldName === 'notes') {
      form.setValue('notes', [...remainingNotes, value].join('\n').trim(), options);
    } else {
      form.setValue(name, value, options);
      form.setValue('notes', remainingNotes.join('\n'), options);
    }
  };

  return { isDoubtful, chooseLine: scan.lines.length > 0 ? chooseLine : null };
}
