import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Surface from '../../../components/Surface';
import { useAppStore } from '../../../hooks/useAppStore';
import BatchProgress from '../batch/BatchProgress';
import HintPill from '../HintPill';
import PhotoDefectNotice from '../PhotoDefectNotice';

/** The batch's progress, below a warning if the photo just taken has a defect. */
const BatchCounter = ({ onReview }) => {
  const captures = useAppStore((state) => state.captures);
  const [earlierIds] = useState(() => captures.map(({ id }) => id));
  if (captures.length === 0) return <HintPill text="Scan them all, then review" />;

  const { id, photoDefect } = captures.at(-1);
  return (
    <View className="mx-4 gap-2">
      {photoDefect && !earlierIds.includes(id) && (
        <PhotoDefectNotice key={id} defect={photoDefect} />
      )}
      <Surface className="flex-row items-center gap-4 px-3.5 py-2.5">
        <View className="flex-1">
          <BatchProgress captures={captures} />
        </View>
        <Button label="Review" size="small" onPress={onReview} />
      </Surface>
    </View>
  );
};

export default BatchCounter;
