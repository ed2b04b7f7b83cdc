import { useMemo, useState } from 'react';
import { View } from 'react-native';
import DividedList from '../../../components/DividedList';
import LinkButton from '../../../components/LinkButton';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScrollArea from '../../../components/ScrollArea';
import StackHeader from '../../../components/StackHeader';
import Surface from '../../../components/Surface';
import MeetingFields from '../../../forms/MeetingFields';
import { useStepBack } from '../useStepBack';
import PinnedCard from './PinnedCard';
import { createRow, listReviewRows, REVIEW_FIELD_NAMES, REVIEW_FIELDS } from './reviewFields';
import ReviewRow from './ReviewRow';
import { useValueReplacement } from './useValueReplacement';

const OMISSION_TEXTS = {
  cutOff: 'The crop may have left out some text. Compare it with the card',
  severalCards: 'The crop may hold more than one card. Crop to a single card',
  surroundings: 'Text around the card may have been read too. Crop to the card',
  skippedLines: 'There was too much text to read it all. Crop to the card',
};
const isFlaggedRow = ({ sideValue }) => Boolean(sideValue?.isFlagged);
const compareRows = (first, second) =>
  REVIEW_FIELD_NAMES.indexOf(first.fieldName) - REVIEW_FIELD_NAMES.indexOf(second.fieldName);

/**
 * The pinned `sides` above the rows of `form`, flagged ones first. The rows keep their order while
 * they are edited. `cardProps` go to PinnedCard, and `children` below the form.
 */
const ReviewForm = ({ form, sides, title, headerAction, onBack, cardProps, children }) => {
  const { getValues, setValue } = form;
  const [rows, setRows] = useState(() => listReviewRows(getValues(), sides));
  const [activeName, setActiveName] = useState(null);
  const [focus, setFocus] = useState(() => rows.find(isFlaggedRow)?.sideValue ?? { sideIndex: 0 });
  const replacement = useValueReplacement(form, sides);
  useStepBack(onBack);

  const review = useMemo(
    () => ({
      ...replacement,
      sides,
      hasLines: sides.some(({ lineValues }) => lineValues.flat().length > 0),
      clearRow: ({ name }) => setValue(name, '', { shouldDirty: true }),
      focusRow: ({ name, sideValue }) => {
        setActiveName(name);
        setFocus(({ sideIndex }) => sideValue ?? { sideIndex });
      },
    }),
    [replacement, sides, setValue],
  );
  const omissionText = sides.map(({ omission }) => OMISSION_TEXTS[omission]).find(Boolean);
  const meetingFields = useMemo(() => <MeetingFields />, []);

  const addRow = (fieldName) => {
    const { emptyRow } = REVIEW_FIELDS[fieldName];
    const index = emptyRow && getValues(fieldName).length;
    if (emptyRow) setValue(`${fieldName}.${index}`, { ...emptyRow });
    const row = { ...createRow(fieldName, '', index), isAdded: true };
    setRows([...rows, row].sort(compareRows));
    setActiveName(row.name);
  };
  const addableNames = REVIEW_FIELD_NAMES.filter(
    (name) => REVIEW_FIELDS[name].emptyRow || !rows.some(({ fieldName }) => fieldName === name),
  );
  const renderRow = (row) => (
    <ReviewRow key={row.name} row={row} isActive={row.name === activeName} review={review} />
  );

  return (
    <Screen>
      <StackHeader title={title} onLeave={onBack} actions={headerAction}>
        <PinnedCard sides={sides} focus={focus} onFocus={setFocus} {...cardProps} />
      </StackHeader>
      <ScrollArea isAboveBar>
        {omissionText && <Notice icon="crop" text={omissionText} />}
        {rows.filter(isFlaggedRow).map((row) => (
          <Surface key={row.name}>{renderRow(row)}</Surface>
        ))}
        <Surface>
          <DividedList inset={16}>
            {rows.filter((row) => !isFlaggedRow(row)).map(renderRow)}
            <View className="flex-row flex-wrap gap-x-4 px-4">
              {addableNames.map((name) => (
                <LinkButton
                  key={name}
                  label={`Add ${REVIEW_FIELDS[name].noun}`}
                  onPress={() => addRow(name)}
                />
              ))}
            </View>
          </DividedList>
        </Surface>
        {meetingFields}
      </ScrollArea>
      {children}
    </Screen>
  );
};

export default ReviewForm;
