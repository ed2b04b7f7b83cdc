import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import CardImage from '../../../components/CardImage';
import DividedList from '../../../components/DividedList';
import Icon from '../../../components/Icon';
import RadioMark from '../../../components/RadioMark';
import Touchable from '../../../components/Touchable';
import Dialog from '../../../modals/Dialog';
import { expandBox } from '../../../scanning/geometry';
import { getRelativeBoxStyle } from './boxLayout';

const USAGE_LABELS = {
  fullName: 'Name',
  alternateName: 'Name',
  jobTitle: 'Title',
  department: 'Department',
  company: 'Company',
  phones: 'Phone',
  faxes: 'Fax',
  emails: 'Email',
  website: 'Website',
  socials: 'Social',
  address: 'Address',
};
const OUTLINE_MARGIN_FRACTION = 0.015;

const getUsageLabel = (values) =>
  values.map(({ path }) => USAGE_LABELS[path?.split('.')[0]]).find(Boolean);

const getOutlineStyle = (box, cardSize) =>
  getRelativeBoxStyle(expandBox(box, OUTLINE_MARGIN_FRACTION * cardSize.width), cardSize);

/** Lists the recognized lines, unused ones first. Answers with the chosen lines, or null. */
const LineChooserDialog = ({ scan, imageSource, label, allowsMultiple, onAnswer }) => {
  const [chosenLines, setChosenLines] = useState([]);
  const rows = scan.lines.map((line, index) => ({
    line,
    index,
    usage: getUsageLabel(scan.lineValues[index]),
  }));
  const sortedRows = [...rows.filter(({ usage }) => !usage), ...rows.filter(({ usage }) => usage)];

  const toggleLine = (line) => {
    if (!allowsMultiple) setChosenLines([line]);
    else
      setChosenLines(
        scan.lines.filter((other) => chosenLines.includes(other) !== (other === line)),
      );
  };

  return (
    <Dialog
      title={allowsMultiple ? `Which lines are the ${label}?` : `Which line is the ${label}?`}
      confirmButton={{
        label: chosenLines.length > 1 ? 'Use lines' : 'Use line',
        isDisabled: chosenLines.length === 0,
        onPress: () => onAnswer(chosenLines),
      }}
      onClose={() => onAnswer(null)}
    >
      <CardImage source={imageSource} size={scan.cardImage} maxWidth={286}>
        {chosenLines.map((line, index) => (
          <View
            key={index}
            className="rounded-thumbnail border-2 border-primary bg-sweep"
            style={getOutlineStyle(line.box, scan.cardImage)}
          />
        ))}
      </CardImage>
      <View className="-mx-5">
        <DividedList inset={52}>
          {sortedRows.map(({ line, index, usage }) => {
            const isChosen = chosenLines.includes(line);
            return (
              <Touchable
                key={index}
                role={allowsMultiple ? 'checkbox' : 'radio'}
                label={line.text}
                aria-checked={isChosen}
                onPress={() => toggleLine(line)}
                className={clsx(
                  'min-h-11 flex-row items-center gap-2.5 px-5 py-2',
                  isChosen && 'bg-accent-faint',
                )}
              >
                {allowsMultiple ? (
                  <Icon
                    name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    color={isChosen ? 'accent' : 'muted'}
                  />
                ) : (
                  <RadioMark isSelected={isChosen} />
                )}
                <AppText weight={isChosen ? 'semibold' : 'regular'} className="flex-1">
                  {line.text}
                </AppText>
                <AppText variant="metadata" color="secondary" maxFontSizeMultiplier={1.2}>
                  {usage ?? 'Not used'}
                </AppText>
              </Touchable>
            );
          })}
        </DividedList>
      </View>
    </Dialog>
  );
};

export default LineChooserDialog;
