import { useState } from 'react';
import { View } from 'react-native';
import Notice from '../../../components/Notice';
import { useAppStore } from '../../../hooks/useAppStore';
import Dialog from '../../../modals/Dialog';
import { formatLongDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import BackupCounts from './BackupCounts';
import { describeMergePlan } from './messages';
import ReplaceConfirmation from './ReplaceConfirmation';
import RestoreOption from './RestoreOption';

/** Answers 'merge', 'replace' (after a confirmation) or null. `backup` is from `stageBackup`. */
const RestoreDialog = ({ backup, onAnswer }) => {
  // After a failed load there are no known records to merge with.
  const canMerge = useAppStore((state) => state.status === 'ready');
  const contactCount = useAppStore((state) => state.contacts.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isMerging, setIsMerging] = useState(canMerge);
  const including = contactCount > 0 ? `, including ${formatCount(contactCount, 'contact')}` : '';

  if (isConfirming) {
    return (
      <ReplaceConfirmation
        onConfirm={() => onAnswer('replace')}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }

  return (
    <Dialog
      title="Restore this backup?"
      message={backup.exportedAt && `Made on ${formatLongDate(backup.exportedAt)}`}
      confirmButton={
        isMerging
          ? { label: 'Merge', onPress: () => onAnswer('merge') }
          : { label: 'Replace', onPress: () => setIsConfirming(true) }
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
