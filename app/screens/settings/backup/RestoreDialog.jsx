import { useState } from 'react';
import { View } from 'react-native';
import Notice from '../../../components/Notice';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import Dialog from '../../../modals/Dialog';
import { formatLongDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import BackupCounts from './BackupCounts';
import { describeMergePlan } from './messages';
import RestoreOption from './RestoreOption';

/** Answers 'merge', 'replace' (after a confirmation) or null. `backup` is from `stageBackup`. */
const RestoreDialog = ({ backup, onAnswer }) => {
  // After a failed load there are no known records to merge with.
  const canMerge = useAppStore((state) => state.status === 'ready');
  const contactCount = useAppStore((state) => state.contacts.length);
  const { confirm } = useOverlays();
  const [isMerging, setIsMerging] = useState(canMerge);
  const including = contactCount > 0 ? `, including ${formatCount(contactCount, 'contact')}` : '';

  const confirmReplacement = async () => {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: 'Replace all data?',
      message:
        'The backup takes the place of all contacts, tags, resumes and your card on this phone. This can’t be undone.',
      confirmLabel: 'Replace all',
      isDestructive: true,
    });
    if (isConfirmed) onAnswer('replace');
  };

  return (
    <Dialog
      title="Restore this backup?"
      message={backup.exportedAt && `Made on ${formatLongDate(backup.exportedAt)}`}
      confirmButton={
        isMerging
          ? { label: 'Merge', onPress: () => onAnswer('merge') }
          : { label: 'Replace', onPress: confirmReplacement }
      }
      onClose={() => onAnswer(null)}
    >
      <BackupCounts counts={backup.counts} />
      {backup.missingImageCount > 0 && (
        <Notice
          text={`This file names ${formatCount(backup.missingImageCount, 'image')} that it doesn’t contain.`}
        />
      )}
      <View role="radiogroup" aria-label="How to restore" className="gap-2">
        {canMerge && (
          <RestoreOption
            title="Merge"
            description={describeMergePlan(backup.mergeCounts)}
            isSelected={isMerging}
            onPress={() => setIsMerging(true)}
          />
        )}
        <RestoreOption
          title="Replace"
          description={`Erases all current data first${including}.`}
          isSelected={!isMerging}
          onPress={() => setIsMerging(false)}
        />
      </View>
    </Dialog>
  );
};

export default RestoreDialog;
