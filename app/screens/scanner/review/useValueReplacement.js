import { useMemo } from 'react';
import { getTextKey } from '../../../contacts/printedText';
import { useOverlays } from '../../../hooks/useOverlays';
import { parseFieldValue } from '../../../scanning/fields/parseFieldValue';
import LineChooserDialog from './LineChooserDialog';
import { listLineOptions, updateNotes } from './lineOptions';
import { listRows, REVIEW_FIELDS } from './reviewFields';

/** Returns `chooseLine(row)` and `takeAlternative(row)`, which replace the text of a ReviewRow. */
export function useValueReplacement({ getValues, setValue, getFieldState }, sides) {
  const { showDialog } = useOverlays();

  return useMemo(() => {
    const setField = (name, value) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: getFieldState(name).invalid });

    /** Moves the replaced text to the notes if `keepsReplaced`, unless a field still holds it. */
    function replaceText({ name }, value, { takenTexts, keepsReplaced }) {
      const replacedText = getValues(name).trim();
      setField(name, value);
      const keptTexts = listRows(getValues()).flatMap((row) => [
        row.value,
        ...row.value.split('\n'),
      ]);
      const isKept = keptTexts.map(getTextKey).includes(getTextKey(replacedText));
      const addedText = keepsReplaced && !isKept ? replacedText : '';
      setField('notes', updateNotes(getValues('notes'), takenTexts, addedText));
    }

    function takeAlternative(row) {
      const { alternatives, reason } = row.sideValue;
      const keepsReplaced = reason !== 'misread' && reason !== 'invalid';
      replaceText(row, alternatives[0], { takenTexts: [alternatives[0]], keepsReplaced });
    }

    async function chooseLine(row) {
      const options = await showDialog(LineChooserDialog, {
        sides,
        options: listLineOptions(sides, getValues()),
        label: row.accessibleName.toLowerCase(),
        allowsMultiple: Boolean(REVIEW_FIELDS[row.fieldName].isMultiline),
      });
      if (!options) return;
      const takenTexts = options.map(({ text }) => text);
      const value = parseFieldValue(row.fieldName, takenTexts.join('\n'));
      if (row.fieldName === 'notes') {
        setField('notes', updateNotes(getValues('notes'), takenTexts, value));
        return;
      }
      const isChanged = value !== getValues(row.name);
      replaceText(row, value, { takenTexts, keepsReplaced: true });
      if (row.fieldName === 'phones' && isChanged) {
        const [{ kind, text, sideIndex }] = options;
        const label = kind === 'fax' ? 'fax' : sides[sideIndex].fields.phoneLabels?.[text];
        setField(row.name.replace(/value$/, 'label'), label ?? '');
      }
    }

    return { chooseLine, takeAlternative };
  }, [getValues, setValue, getFieldState, showDialog, sides]);
}
