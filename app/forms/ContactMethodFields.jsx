import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { EMPTY_PHONE_ROW } from '../contacts/formSchemas';
import { SOCIAL_NETWORKS } from '../contacts/socials';
import LinkButton from '../components/LinkButton';
import FieldFrame from '../components/form/FieldFrame';
import PersonTextField from './PersonTextField';
import PhoneField from './PhoneField';
import SocialRow from './SocialRow';
import ValueListField from './ValueListField';

/** Phones, emails, website, social links and address of the surrounding FormProvider. */
const ContactMethodFields = ({ isAddressAlwaysShown = false }) => {
  const { getValues } = useFormContext();
  const { fields: socials, append, remove } = useFieldArray({ name: 'socials' });
  const [hadAddress] = useState(() => Boolean(getValues('address')));
  const [isAddressAdded, setIsAddressAdded] = useState(false);
  const isAddressShown = isAddressAlwaysShown || hadAddress || isAddressAdded;
  const hasSocials = socials.length > 0;

  const addSocial = () =>
    append(
      { network: SOCIAL_NETWORKS[0].id, handle: '' },
      { focusName: `socials.${socials.length}.handle` },
    );

  return (
    <>
      <ValueListField
        name="phones"
        label="Phone"
        kind="phone"
        emptyRow={EMPTY_PHONE_ROW}
        Field={PhoneField}
      />
      <ValueListField name="emails" label="Email" kind="email" />
      <PersonTextField name="website" label="Website" kind="url" />
      {hasSocials && (
        <FieldFrame
          label="Social links"
          labelAccessory={
            <LinkButton label="Add link" onPress={addSocial} className="-my-[13px]" />
          }
        >
          <View className="gap-2">
            {socials.map((social, index) => (
              <SocialRow key={social.id} index={index} onRemove={() => remove(index)} />
            ))}
          </View>
        </FieldFrame>
      )}
      {isAddressShown && (
        <PersonTextField
          name="address"
          label="Address"
          kind="name"
          lineCount={2}
          placeholder="Street, city and postcode"
          autoFocus={isAddressAdded}
        />
      )}
      {!(hasSocials && isAddressShown) && (
        <View className="-my-2.5 flex-row flex-wrap gap-x-5">
          {!hasSocials && <LinkButton label="Add social link" onPress={addSocial} />}
          {!isAddressShown && (
            <LinkButton label="Add address" onPress={() => setIsAddressAdded(true)} />
          )}
        </View>
      )}
    </>
  );
};

export default ContactMethodFields;
