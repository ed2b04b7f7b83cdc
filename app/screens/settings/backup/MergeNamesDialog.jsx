import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../modals/Dialog';
import { formatNumber } from '../../../utils/text';
import EffectRow from './EffectRow';
import { formatName } from './messages';

const PAGE_SIZE = 200;

const NameList = ({ effect }) => {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const hiddenCount = effect.names.length - shownCount;
  return (
    <View className="gap-1">
      <EffectRow effect={{ ...effect, detail: '' }} />
      <AppText variant="subtitle" color="secondary" className="pl-[30px]">
        {effect.names.slice(0, shownCount).map(formatName).join('\n')}
      </AppText>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="compact"
          label={`Show ${formatNumber(Math.min(hiddenCount, PAGE_SIZE))} more`}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
};

/** Lists every name of `effects`, a result of `listMergeEffects`. */
const MergeNamesDialog = ({ effects, onClose }) => (
  <Dialog title="What Merge changes" cancelLabel="Back" onClose={onClose}>
    {effects.map((effect) => (
      <NameList key={effect.title} effect={effect} />
    ))}
  </Dialog>
);

export default MergeNamesDialog;
