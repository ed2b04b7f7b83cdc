import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import FormTextField from '../../../components/form/FormTextField';
import IconButton from '../../../components/IconButton';
import LinkButton from '../../../components/LinkButton';

const PersonalFields = () => {
  const { fields, append, remove } = useFieldArray({ name: 'personal.links' });
  return (
    <View className="gap-3 px-4 pb-2 pt-4">
      <FormTextField name="personal.name" label="Name" kind="name" autoComplete="name" />
      <FormTextField name="personal.headline" label="Headline" placeholder="The role you want" />
      <FormTextField name="personal.email" label="Email" kind="email" autoComplete="email" />
      <FormTextField name="personal.phone" label="Phone" kind="phone" autoComplete="tel" />
      <FormTextField
        name="personal.location"
        label="Location"
        kind="name"
        placeholder="City, country"
      />
      <FormTextField name="personal.website" label="Website" kind="url" />
      {fields.map((field, index) => (
        <View key={field.id} className="gap-2">
          <FormTextField
            name={`personal.links.${index}.url`}
            label={`Link ${index + 1}`}
            kind="url"
            placeholder="linkedin.com/in/name"
            trailing={
              <IconButton
                icon="close"
                size={18}
                color="muted"
                label={`Remove link ${index + 1}`}
                onPress={() => remove(index)}
                className="-my-0.5"
              />
            }
          />
          <FormTextField
            name={`personal.links.${index}.label`}
            label={`Link ${index + 1} label`}
            kind="name"
            placeholder="Optional, such as Portfolio"
          />
        </View>
      ))}
      <LinkButton
        label="Add link"
        onPress={() => append({ url: '', label: '' })}
        className="-mt-2"
      />
    </View>
  );
};

export default PersonalFields;
