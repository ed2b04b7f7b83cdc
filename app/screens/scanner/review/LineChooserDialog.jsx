import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DividedList from '../../../components/DividedList';
import CheckboxMark from '../../../components/CheckboxMark';
import RadioMark from '../../../components/RadioMark';
import Touchable from '../../../components/Touchable';
import Dialog from '../../../modals/Dialog';
import CardZoom from './CardZoom';
import { REVIEW_FIELDS } from './reviewFields';

const IMAGE_HEIGHT = 150;

const isUnused = ({ usage }) => !usage || usage === 'notes';
const describeUsage = ({ usage }) => (usage ? `In ${REVIEW_FIELDS[usage].noun}` : 'Not used');

/** Lists `options` (lineOptions.js), unused ones first. Answers with the chosen ones, or null. */
const LineChooserDialog = ({ sides, options, label, allowsMultiple, onAnswer }) => {
  const [chosenOptions, setChosenOptions] = useState([]);
  const sortedOptions = [...options.filter(isUnused), ...options.filter((item) => !isUnused(item))];
  const { sideIndex } = chosenOptions.at(-1) ?? options[0];
  const lineIndexes = chosenOptions
    .filter((option) => option.sideIndex === sideIndex)
    .map(({ lineIndex }) => lineIndex);

  const toggleOption = (option) =>
    setChosenOptions(
      allowsMultiple
        ? options.filter((other) => chosenOptions.includes(other) !== (other === option))
        : [option],
    );

  return (
    <Dialog
      title={allowsMultiple ? `Which lines are the ${label}?` : `Which line is the ${label}?`}
      confirmButton={{
        label: chosenOptions.length > 1 ? 'Use lines' : 'Use line',
        isDisabled: chosenOptions.length === 0,
        onPress: () => onAnswer(chosenOptions),
      }}
      onClose={() => onAnswer(null)}
    >
      <CardZoom
        side={sides[sideIndex]}
        lineIndexes={lineIndexes}
        zoom="card"
        height={IMAGE_HEIGHT}
        label="Business card"
      />
      <View className="-mx-5">
        <DividedList inset={52}>
          {sortedOptions.map((option, index) => {
            const isChosen = chosenOptions.includes(option);
            return (
              <Touchable
                key={index}
                role={allowsMultiple ? 'checkbox' : 'radio'}
                label={option.text}
                accessibilityHint={describeUsage(option)}
                aria-checked={isChosen}
                onPress={() => toggleOption(option)}
                className={clsx(
                  'min-h-11 flex-row items-center gap-2.5 px-5 py-2',
                  isChosen && 'bg-accent-faint',
                )}
              >
                {allowsMultiple ? (
                  <CheckboxMark isChecked={isChosen} />
                ) : (
                  <RadioMark isSelected={isChosen} />
                )}
                <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2.5">
                  <AppText weight={isChosen ? 'semibold' : 'regular'} className="max-w-full">
                    {option.text}
                  </AppText>
                  <AppText variant="metadata" color="secondary">
                    {describeUsage(option)}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </DividedList>
      </View>
    </Dialog>
  );
};

export default LineChooserDialog;
