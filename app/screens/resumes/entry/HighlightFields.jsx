import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import IconButton from '../../../components/IconButton';
import SectionLabel from '../../../components/SectionLabel';
import Surface from '../../../components/Surface';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { DELETE_CONFIRMATION } from '../../../modals/confirmations';
import MoveButtons from '../MoveButtons';
import HighlightRow from './HighlightRow';

const countShown = (highlights) => highlights.filter(({ hidden }) => !hidden).length;

const HighlightFields = ({ form: { control, getValues }, noun }) => {
  const { fields, append, remove, move } = useFieldArray({ control, name: 'highlights' });
  const shownCount = useWatch({ control, name: 'highlights', compute: countShown });
  const [isReordering, setIsReordering] = useState(false);
  const { device } = useServices();
  const { confirm } = useOverlays();
  const lowercaseNoun = noun.toLowerCase();

  const confirmRemoval = async (index) => {
    const isBlank = !getValues(`highlights.${index}.text`).trim();
    const question = {
      ...DELETE_CONFIRMATION,
      title: `Remove this ${lowercaseNoun}?`,
      confirmLabel: 'Remove',
    };
    if (isBlank || (await confirm(question))) remove(index);
  };

  const addHighlight = () =>
    append(
      { text: '', highlightId: device.createUuid(), hidden: false },
      { focusName: `highlights.${fields.length}.text` },
    );

  const renderControls = (index) => (
    <View className="items-center py-1">
      <MoveButtons
        itemName={`${lowercaseNoun} ${index + 1}`}
        index={index}
        count={fields.length}
        onMove={(offset) => move(index, index + offset)}
      />
      <IconButton
        icon="trash-can-outline"
        size={20}
        color="muted"
        label={`Remove ${lowercaseNoun} ${index + 1}`}
        onPress={() => confirmRemoval(index)}
      />
    </View>
  );

  return (
    <>
      <SectionLabel className="-mb-1 mt-1">
        {shownCount < fields.length
          ? `${noun}s · ${shownCount} of ${fields.length} shown`
          : `${noun}s`}
      </SectionLabel>
      <Surface>
        {fields.map((field, index) => (
          <View key={field.id}>
            <HighlightRow control={control} index={index} label={`${noun} ${index + 1}`}>
              {isReordering && renderControls(index)}
            </HighlightRow>
            <Divider inset={16} />
          </View>
        ))}
        <View className="flex-row flex-wrap justify-between px-2 py-0.5">
          <Button
            variant="text"
            size="compact"
            icon="plus"
            label={`Add ${lowercaseNoun}`}
            onPress={addHighlight}
          />
          {fields.length > 0 && (
            <Button
              variant="quiet"
              size="compact"
              icon={isReordering ? 'check' : 'swap-vertical'}
              label={isReordering ? 'Done' : 'Reorder'}
              onPress={() => setIsReordering(!isReordering)}
            />
          )}
        </View>
      </Surface>
    </>
  );
};

export default HighlightFields;
