import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import { FIELD_TITLES } from '../../../contacts/importing/csvColumns';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useOverlays } from '../../../hooks/useOverlays';
import OptionDialog from '../../../modals/OptionDialog';
import { useTheme } from '../../../theme/useTheme';
import { joinLines } from '../../../utils/text';

const MAX_SAMPLE_LENGTH = 120;
const FIELD_ICONS = {
  'note-text-outline': ['other', 'notes'],
  'close-circle-outline': ['skip'],
  'account-outline': [
    'fullName',
    'givenName',
    'middleName',
    'familyName',
    'prefix',
    'suffix',
    'alternateName',
  ],
  'briefcase-outline': ['company', 'jobTitle', 'department'],
  'email-outline': ['email'],
  'phone-outline': ['mobile', 'work', 'home', 'phone', 'fax'],
  web: ['website', 'social'],
  'map-marker-outline': ['address', 'street', 'city', 'region', 'postalCode', 'country'],
  'calendar-blank-outline': ['metAt', 'metOn', 'followUpNote', 'followUpOn', 'timeline'],
  'tag-outline': ['tag', 'label'],
};

const createOption = ([value, label]) => ({
  value,
  label,
  icon: Object.keys(FIELD_ICONS).find((icon) => FIELD_ICONS[icon].includes(value)),
});

/** A column of a CSV file with its first value. The chip chooses its field. */
const ColumnRow = ({ column, canBeLabel, onChangeField }) => {
  const { colors } = useTheme();
  const { showDialog } = useOverlays();
  const isNarrow = useIsNarrow();
  const { header, field } = column;
  const sample = joinLines(column.sample.slice(0, MAX_SAMPLE_LENGTH));

  async function chooseField() {
    const options = Object.entries(FIELD_TITLES)
      .filter(([value]) => value !== 'label' || canBeLabel)
      .map(createOption);
    const choice = await showDialog(OptionDialog, {
      title: header,
      message: sample,
      options,
      selectedValue: field,
    });
    if (choice) onChangeField(choice);
  }

  return (
    <View className={clsx('py-2 pl-4 pr-3', !isNarrow && 'flex-row items-center gap-2')}>
      <View className={isNarrow ? undefined : 'flex-1'}>
        <AppText variant="label" color="secondary" numberOfLines={2}>
          {header}
        </AppText>
        <AppText numberOfLines={1}>{sample}</AppText>
      </View>
      <View className={isNarrow ? 'items-start' : 'max-w-[55%]'}>
        <Chip
          text={FIELD_TITLES[field]}
          label={`${header}: ${FIELD_TITLES[field]}`}
          trailingIcon="chevron-down"
          palette={
            field === 'other' ? { fill: colors.warningSoft, text: colors.warningText } : undefined
          }
          onPress={chooseField}
        />
      </View>
    </View>
  );
};

export default ColumnRow;
