import { format } from 'date-fns/format';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useAppStore } from '../../../hooks/useAppStore';
import Dialog from '../../../modals/Dialog';
import { parseDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import EffectRow from './EffectRow';
import MergeNamesDialog from './MergeNamesDialog';
import { describeCounts, listMergeEffects } from './messages';
import ReplaceConfirmation from './ReplaceConfirmation';
import RestoreOption from './RestoreOption';

const UP_TO_DATE = { title: 'Changes nothing', detail: 'This phone is already up to date' };

function getKeptEffect(effects, keptContactCount) {
  const style = { icon: 'equal', color: 'secondary' };
  if (effects.length === 0) return { ...style, ...UP_TO_DATE };
  const detail =
    keptContactCount > 0 ? `Including your other ${formatCount(keptContactCount, 'contact')}` : '';
  return { ...style, title: 'Keeps everything else', detail };
}

/** Answers 'merge', 'replace' (after a confirmation) or null. `backup` is from `stageBackup`. */
const RestoreDialog = ({ backup, onAnswer }) => {
  // After a failed load there are no known records to merge with.
  const isLoaded = useAppStore((state) => state.status === 'ready');
  const contactCount = useAppStore((state) => state.contacts.length);
  const [step, setStep] = useState('choice');
  const [isMerging, setIsMerging] = useState(isLoaded);
  const showChoice = () => setStep('choice');

  const effects = listMergeEffects(backup.mergeEffects);
  const { overwritten, repaired } = backup.mergeEffects.contacts;
  const keptEffect = getKeptEffect(effects, contactCount - overwritten.length - repaired.length);
  const erasedContacts = contactCount > 0 ? formatCount(contactCount, 'contact') : '';
  const replaceEffects = [
    {
      icon: 'minus',
      color: 'dangerText',
      title: 'Erases everything on this phone',
      detail: erasedContacts && `Including ${erasedContacts}`,
    },
    {
      icon: 'plus',
      color: 'success',
      title: `Restores ${describeCounts(backup.counts) || 'an empty backup'}`,
    },
  ];

  if (step === 'names') return <MergeNamesDialog effects={effects} onClose={showChoice} />;
  if (step === 'confirmation') {
    return (
      <ReplaceConfirmation
        canUndo={isLoaded}
        onConfirm={() => onAnswer('replace')}
        onCancel={showChoice}
      />
    );
  }

  return (
    <Dialog
      title="Restore this backup?"
      message={
        backup.exportedAt &&
        `Made on ${format(parseDate(backup.exportedAt), "d MMMM yyyy 'at' HH:mm")}`
      }
      confirmButton={
        isMerging
          ? { label: 'Merge', onPress: () => onAnswer('merge') }
          : { label: 'Replace', onPress: () => setStep('confirmation') }
      }
      onClose={() => onAnswer(null)}
    >
      {backup.missingImageCount > 0 && (
        <Notice
          text={`This file names ${formatCount(backup.missingImageCount, 'image')} that it doesn’t contain.`}
        />
      )}
      <View role="radiogroup" aria-label="How to restore" className="gap-2">
        {isLoaded && (
          <RestoreOption
            title="Merge"
            note="The newer version wins"
            description={`${[...effects, keptEffect].map(({ title }) => title).join('. ')}.`}
            isSelected={isMerging}
            onPress={() => setIsMerging(true)}
          >
            {[...effects, keptEffect].map((effect) => (
              <EffectRow key={effect.title} effect={effect} />
            ))}
            {effects.some(({ hasMoreNames }) => hasMoreNames) && (
              <Button
                variant="text"
                size="compact"
                label="See all names"
                className="-my-2 ml-[22px] self-start"
                onPress={() => setStep('names')}
              />
            )}
          </RestoreOption>
        )}
        <RestoreOption
          title="Replace"
          description={`Erases everything on this phone first${erasedContacts && `, including ${erasedContacts}`}.`}
          isSelected={!isMerging}
          onPress={() => setIsMerging(false)}
        >
          {replaceEffects.map((effect) => (
            <EffectRow key={effect.title} effect={effect} />
          ))}
        </RestoreOption>
      </View>
      {isLoaded && (
        <AppText variant="metadata" color="secondary" className="text-center">
          You can undo a restore for 7 days.
        </AppText>
      )}
    </Dialog>
  );
};

export default RestoreDialog;
