import IconButton from '../components/IconButton';
import FormTextField from '../components/form/FormTextField';

/** A field of a person's details. With `onRemove`, it is a row of a list. */
const PersonTextField = ({
  label,
  accessibleName = label,
  inputAccessory,
  onRemove,
  ...fieldProps
}) => (
  <FormTextField
    label={label}
    aria-label={accessibleName}
    trailing={
      <>
        {inputAccessory}
        {onRemove && (
          <IconButton
            icon="close"
            size={18}
            color="muted"
            label={`Remove ${accessibleName.toLowerCase()}`}
            onPress={onRemove}
            className="-my-0.5 -ml-2"
          />
        )}
      </>
    }
    {...fieldProps}
  />
);

export default PersonTextField;
