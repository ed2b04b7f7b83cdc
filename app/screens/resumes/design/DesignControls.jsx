import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import SegmentedControl from '../../../components/SegmentedControl';
import { useOverlays } from '../../../hooks/useOverlays';
import OptionDialog from '../../../modals/OptionDialog';
import { DEFAULT_TEXT_SIZE, SPACINGS, TEXT_SIZES } from '../../../resumes/design';
import { LANGUAGES } from '../../../resumes/languages';
import { PAPER_SIZES } from '../../../resumes/paperSizes';
import AccentPicker from './AccentPicker';
import SettingTile from './SettingTile';
import TemplatePicker from './TemplatePicker';

const listOptions = (table) =>
  Object.entries(table).map(([value, { label }]) => ({ value, label }));

/** By the name of the resume's field. */
const SETTINGS = {
  textSize: {
    label: 'Text size',
    options: TEXT_SIZES.map((value) => ({ value, label: String(value) })),
    formatValue: (value) => `${value} pt`,
  },
  spacing: {
    label: 'Spacing',
    options: listOptions(SPACINGS),
    formatValue: (value) => SPACINGS[value].label,
  },
  language: {
    label: 'Language',
    options: listOptions(LANGUAGES).map((option) => ({ ...option, icon: 'translate' })),
    formatValue: (value) => LANGUAGES[value].label,
  },
  paperSize: {
    label: 'Paper',
    options: listOptions(PAPER_SIZES),
    formatValue: (value) => PAPER_SIZES[value].label.replace('US ', ''),
  },
};

/** The choices of an open setting replace the template and accent rows. */
const DesignControls = ({ resume, entries, languageCode, paperSize, onChange }) => {
  const { showDialog } = useOverlays();
  const [openField, setOpenField] = useState(null);
  const values = {
    textSize: resume.textSize ?? DEFAULT_TEXT_SIZE,
    spacing: resume.spacing,
    language: languageCode,
    paperSize,
  };

  const chooseLanguage = async () => {
    setOpenField(null);
    const language = await showDialog(OptionDialog, {
      title: 'Resume language',
      options: SETTINGS.language.options,
      selectedValue: languageCode,
    });
    if (language) await onChange({ language });
  };
  const toggleField = (field) =>
    field === 'language' ? chooseLanguage() : setOpenField(field === openField ? null : field);

  return (
    <>
      {openField ? (
        <View className="gap-1.5 pb-2">
          <AppText variant="label" color="secondary">
            {SETTINGS[openField].label}
          </AppText>
          <SegmentedControl
            options={SETTINGS[openField].options}
            value={values[openField]}
            onChange={(value) => onChange({ [openField]: value })}
          />
        </View>
      ) : (
        <>
          <TemplatePicker
            resume={resume}
            entries={entries}
            onSelect={(template) => onChange({ template })}
          />
          <AccentPicker resume={resume} onSelect={(accent) => onChange({ accent })} />
        </>
      )}
      <View className="flex-row gap-1.5">
        {Object.entries(SETTINGS).map(([field, { label, formatValue }]) => (
          <SettingTile
            key={field}
            label={label}
            valueLabel={formatValue(values[field])}
            isOpen={field === openField}
            onPress={() => toggleField(field)}
          />
        ))}
      </View>
    </>
  );
};

export default DesignControls;
