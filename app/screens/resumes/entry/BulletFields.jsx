import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import FormTextField from '../../../components/form/FormTextField';
import IconButton from '../../../components/IconButton';
import LinkButton from '../../../components/LinkButton';
import MoveButtons from '../MoveButtons';

const BulletFields = ({ noun }) => {
  const { fields, append, remove, move } = useFieldArray({ name: 'bullets' });
  return (
    <View className="-mb-2 -mt-2 gap-1">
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
                  onPress={() => remove(index)}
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
