import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import ScrollArea from '../../../components/ScrollArea';
import SegmentedControl from '../../../components/SegmentedControl';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatCount, formatNumber } from '../../../utils/text';
import SettingsSection from '../../settings/SettingsSection';
import ImportTagRow, { getSuggestedTag } from './ImportTagRow';
import NamesRow from './NamesRow';
import NoticeSection from './NoticeSection';
import { useImportCommit } from './useImportCommit';

const ROW_INSET = 16;
const DUPLICATE_CHOICES = [
  { value: 'skip', label: 'Skip', caption: 'Your saved contacts stay as they are.' },
  {
    value: 'update',
    label: 'Update',
    caption: 'Adds what is new. Replaced text moves to the notes.',
  },
  { value: 'keepBoth', label: 'Keep both', caption: 'Each becomes a separate contact.' },
];

/** Shows what `plan` would do, and saves it on request. */
const PreviewStep = ({ plan }) => {
  const { newRows, duplicateRows, problems, warnings } = plan;
  const tags = useAppStore((state) => state.tags);
  const [tag, setTag] = useState(() => getSuggestedTag(tags));
  const [duplicateChoice, setDuplicateChoice] = useState('skip');
  const commitImport = useImportCommit();

  const counts = [
    { count: newRows.length, text: 'new', color: 'success' },
    { count: duplicateRows.length, text: 'already here', color: 'ink' },
    { count: problems.length, text: 'with problems', color: 'warningText' },
  ];
  const savedIds = new Set(duplicateRows.flatMap(({ contactId }) => contactId ?? []));
  const hasRepeatedRows = duplicateRows.some(({ contactId }) => !contactId);
  const duplicateCounts = { skip: 0, update: savedIds.size, keepBoth: duplicateRows.length };
  const importCount = newRows.length + duplicateCounts[duplicateChoice];
  const { caption } = DUPLICATE_CHOICES.find(({ value }) => value === duplicateChoice);

  return (
    <>
      <View className="flex-row border-b border-divider bg-surface px-2 pb-3 pt-1">
        {counts.map(({ count, text, color }) => (
          <View
            key={text}
            accessible
            aria-label={`${formatNumber(count)} ${text}`}
            className="flex-1 items-center"
          >
            <AppText
              variant="largeTitle"
              color={count > 0 ? color : 'muted'}
              maxFontSizeMultiplier={1}
            >
              {formatNumber(count)}
            </AppText>
            <AppText
              variant="label"
              color="secondary"
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <ScrollArea isAboveBar hasInputs={false}>
        {newRows.length > 0 && (
          <SettingsSection title="New" dividerInset={ROW_INSET}>
            <NamesRow title="New" rows={newRows} />
            <ImportTagRow tag={tag} onChange={setTag} />
          </SettingsSection>
        )}
        {duplicateRows.length > 0 && (
          <SettingsSection title="Already here" dividerInset={ROW_INSET}>
            <NamesRow title="Already here" rows={duplicateRows} />
            <View className="gap-2 p-3">
              <SegmentedControl
                options={DUPLICATE_CHOICES}
                value={duplicateChoice}
                onChange={setDuplicateChoice}
              />
              <AppText variant="label" weight="regular" color="secondary" className="px-1">
                {caption}
                {hasRepeatedRows &&
                  duplicateChoice !== 'keepBoth' &&
                  ' Repeats within the file are combined.'}
              </AppText>
            </View>
          </SettingsSection>
        )}
        <NoticeSection title="With problems · left out" icon="alert-outline" notices={problems} />
        <NoticeSection title="Moved to the notes" icon="note-text-outline" notices={warnings} />
        {importCount > 0 && (
          <AppText variant="subtitle" color="secondary" className="mt-2 text-center">
            You can undo this import afterwards.
          </AppText>
        )}
      </ScrollArea>
      <Footer>
        <Button
          label={
            importCount > 0 ? `Import ${formatCount(importCount, 'contact')}` : 'Nothing to import'
          }
          isDisabled={importCount === 0}
          onPress={() =>
            commitImport(plan, { duplicateChoice, tag: newRows.length > 0 ? tag : null })
          }
        />
      </Footer>
    </>
  );
};

export default PreviewStep;
