import { clsx } from 'clsx';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useFieldAssist } from './useFieldAssist';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import Touchable from '../components/Touchable';
import FormTextField from '../components/form/FormTextField';

/** A field of a person's details. In Review it also has the line chooser and "Check this". */
const PersonTextField = ({
  name,
  label,
  accessibleName = label,
  labelAccessory,
  inputAccessory,
  onRemove,
  ...fieldProps
}) => {
  const assist = useFieldAssist();
  const value = useWatch({ name });
  const needsReview = assist?.needsReview(name, value) ?? false;
  const lowercaseName = accessibleName.toLowerCase();

  const reviewMark = needsReview && (
    <View className="flex-row items-center gap-1">
      <Icon name="alert" size={16} color="warningText" />
      <AppText variant="label" weight="semibold" color="warningText">
        Check this
      </AppText>
    </View>
  );

  return (
    <FormTextField
      name={name}
      label={label}
      aria-label={accessibleName}
      accessibilityHint={needsReview ? 'Check this' : undefined}
      needsReview={needsReview}
      labelAccessory={
        (reviewMark || labelAccessory) && (
          <>
            {reviewMark}
            {labelAccessory}
          </>
        )
      }
      trailing={
        <>
          {inputAccessory}
          {onRemove && (
            <IconButton
              icon="close"
              size={18}
              color="muted"
              label={`Remove ${lowercaseName}`}
              onPress={onRemove}
              className="-my-0.5 -ml-2"
            />
          )}
          {assist?.chooseLine && (
            <Touchable
              label={`Choose a line for ${lowercaseName}`}
              onPress={() => assist.chooseLine({ name, label: lowercaseName })}
              className={clsx(
                '-my-0.5 -mr-0.5 w-11 items-center justify-center self-stretch border-l',
                needsReview
                  ? 'border-warning-outline bg-warning-soft'
                  : 'border-divider bg-surface-muted',
              )}
            >
              <Icon
                name="format-list-bulleted"
                size={20}
                color={needsReview ? 'warningText' : 'secondary'}
              />
            </Touchable>
          )}
        </>
      }
      {...fieldProps}
    />
  );
};

export default PersonTextField;
