import { memo } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import FormSection from '../../../components/form/FormSection';
import FormTextField from '../../../components/form/FormTextField';
import IconButton from '../../../components/IconButton';
import LinkButton from '../../../components/LinkButton';

const PersonalFields = ({ control }) => {
  const { fields, append, remove } = useFieldArray({ control, name: 'personal.links' });
  return (
    <FormSection>
      <FormTextField
        control={control}
        name="personal.name"
        label="Name"
        kind="name"
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="personal.headline"
        label="Headline"
        placeholder="The role you want"
      />
      <FormTextField
        control={control}
        name="personal.email"
        label="Email"
        kind="email"
        autoComplete="email"
      />
      <FormTextField
        control={control}
        name="personal.phone"
        label="Phone"
        kind="phone"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="personal.location"
        label="Location"
        kind="name"
        placeholder="City, country"
      />
      <FormTextField control={control} name="personal.website" label="Website" kind="url" />
      {fields.map((field, index) => (
        <View key={field.id} className="gap-2">
          <FormTextField
            control={control}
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
            control={control}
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
        className="-my-2"
      />
    </FormSection>
  );
};

export default memo(PersonalFields);
