import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import FormTextField from '../../../components/form/FormTextField';
import IconButton from '../../../components/IconButton';
import LinkButton from '../../../components/LinkButton';
import { useOverlays } from '../../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../../modals/confirmations';
import MoveButtons from '../MoveButtons';

const BulletFields = ({ noun }) => {
  const { fields, append, remove, move } = useFieldArray({ name: 'bullets' });
  const { getValues } = useFormContext();
  const { confirm } = useOverlays();

  const confirmRemoval = async (index) => {
    const isBlank = !getValues(`bullets.${index}.text`).trim();
    const question = {
      ...DELETE_CONFIRMATION,
      title: `Remove this ${noun.toLowerCase()}?`,
      confirmLabel: 'Remove',
    };
    if (isBlank || (await confirm(question))) remove(index);
  };

  return (
    <View className="-my-2 gap-2">
      {fields.map((field, index) => {
        const label = `${noun} ${index + 1}`;
        return (
          <FormTextField
            key={field.id}
            name={`bullets.${index}.text`}
            label={label}
            lineCount={3}
            labelAccessory={
              <View className="-mr-1 flex-row">
                <IconButton
                  icon="trash-can-outline"
                  size={20}
                  color="muted"
                  label={`Remove ${label.toLowerCase()}`}
                  onPress={() => confirmRemoval(index)}
                />
                <MoveButtons
                  itemName={label.toLowerCase()}
                  index={index}
                  count={fields.length}
                  onMove={(offset) => move(index, index + offset)}
                />
              </View>
            }
          />
        );
      })}
      <LinkButton label={`Add ${noun.toLowerCase()}`} onPress={() => append({ text: '' })} />
    </View>
  );
};

export default BulletFields;
