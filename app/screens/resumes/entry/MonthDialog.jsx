import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import Dialog from '../../../modals/Dialog';
import { createMonth, MONTH_NAMES, parseMonth } from '../../../resumes/months';
import { getToday } from '../../../utils/dates';
import PickerGrid from './PickerGrid';

const YEARS_PER_PAGE = 12;
const MIN_YEAR = 1940;
const MAX_YEAR = 2100;

/** Answers with { year, monthIndex }, where `monthIndex` is null for a year alone. */
const MonthDialog = ({ title, value, precision, nearbyValue, onAnswer }) => {
  const [year, setYear] = useState(() => parseMonth(value ?? nearbyValue ?? getToday()).year);
  const [isPickingYear, setIsPickingYear] = useState(false);
  const yearStep = isPickingYear ? YEARS_PER_PAGE : 1;
  const stepName = isPickingYear ? 'years' : 'year';
  // Most dates on a resume are in the past, so the page of years ends just after the shown one.
  const years = Array.from(
    { length: YEARS_PER_PAGE },
    (_, index) => year - YEARS_PER_PAGE + 2 + index,
  );

  const selectYear = (selectedYear) => {
    setYear(selectedYear);
    setIsPickingYear(false);
  };

  return (
    <Dialog
      title={title}
      onClose={() => onAnswer(null)}
      confirmButton={
        !isPickingYear && {
          label: `Use ${year} only`,
          variant: 'tonal',
          onPress: () => onAnswer({ year, monthIndex: null }),
        }
      }
    >
      <View className="-my-2 flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          size={26}
          label={`Previous ${stepName}`}
          isDisabled={year - yearStep < MIN_YEAR}
          onPress={() => setYear(year - yearStep)}
        />
        <Touchable
          label={`Year, ${year}`}
          aria-expanded={isPickingYear}
          onPress={() => setIsPickingYear(!isPickingYear)}
          className="min-h-11 flex-row items-center rounded-input pl-4 pr-2"
        >
          <AppText variant="header" color="accent" maxFontSizeMultiplier={1.4}>
            {isPickingYear ? `${years[0]}–${years.at(-1)}` : year}
          </AppText>
          <Icon name={isPickingYear ? 'menu-up' : 'menu-down'} color="accent" />
        </Touchable>
        <IconButton
          icon="chevron-right"
          size={26}
          label={`Next ${stepName}`}
          isDisabled={year + yearStep > MAX_YEAR}
          onPress={() => setYear(year + yearStep)}
        />
      </View>
      {isPickingYear ? (
        <PickerGrid
          options={years.map((option) => ({ value: option, label: String(option) }))}
          selectedValue={value && parseMonth(value).year}
          onSelect={selectYear}
        />
      ) : (
        <PickerGrid
          options={MONTH_NAMES.map((label, monthIndex) => ({
            value: createMonth(year, monthIndex),
            label,
          }))}
          selectedValue={precision === 'month' && value}
          onSelect={(month) => onAnswer(parseMonth(month))}
        />
      )}
    </Dialog>
  );
};

export default MonthDialog;
