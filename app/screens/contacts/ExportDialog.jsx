import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import RadioMark from '../../components/RadioMark';
import Touchable from '../../components/Touchable';
import { EXPORT_FORMATS } from '../../contacts/exporting/exportFormats';
import Dialog from '../../modals/Dialog';

const ICONS = {
  vcf: 'card-account-details-outline',
  xlsx: 'microsoft-excel',
  google: 'google',
  outlook: 'microsoft-outlook',
  hubspot: 'hubspot',
  salesforce: 'salesforce',
  csv: 'file-delimited-outline',
};
const NOTES = {
  vcf: 'Your notes, events and tags stay private.',
  salesforce: 'Import it as leads. Includes your notes, events and tags.',
};
const DEFAULT_NOTE = 'Includes your notes, events and tags.';

/** Answers with the `id` of one of EXPORT_FORMATS, or null when cancelled. */
const ExportDialog = ({ title, initialFormatId, onAnswer }) => {
  const [formatId, setFormatId] = useState(initialFormatId);
  return (
    <Dialog
      title={title}
      message="Where is the file going?"
      confirmButton={{ label: 'Export', onPress: () => onAnswer(formatId) }}
      onClose={() => onAnswer(null)}
    >
      <View className="-mx-5">
        <View role="radiogroup">
          {EXPORT_FORMATS.map(({ id, label, extension }) => (
            <Touchable
              key={id}
              role="radio"
              label={label}
              aria-checked={id === formatId}
              onPress={() => setFormatId(id)}
              className={clsx(
                'min-h-12 flex-row items-center gap-3 px-5 py-2',
                id === formatId && 'bg-accent-faint',
              )}
            >
              <Icon name={ICONS[id]} color={id === formatId ? 'accent' : 'secondary'} />
              <AppText weight={id === formatId ? 'semibold' : 'regular'} className="flex-1">
                {label}
              </AppText>
              <AppText variant="metadata" color="secondary">{`.${extension}`}</AppText>
              <RadioMark isSelected={id === formatId} />
            </Touchable>
          ))}
        </View>
        <Divider />
        <View className="flex-row gap-2 px-5 pt-3">
          <Icon name="information-outline" size={18} />
          <AppText variant="label" weight="regular" color="secondary" className="flex-1">
            {NOTES[formatId] ?? DEFAULT_NOTE}
          </AppText>
        </View>
      </View>
    </Dialog>
  );
};

export default ExportDialog;
