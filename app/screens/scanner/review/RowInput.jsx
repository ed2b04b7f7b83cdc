import { clsx } from 'clsx';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import InputBox from '../../../components/form/InputBox';
import PlainInput from '../../../components/form/PlainInput';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { REVIEW_FIELDS } from './reviewFields';

// At the default text size, a borderless input has this much empty space above and below its text.
const TEXT_PADDING = 10;

function getBoxState({ error, isFocused, isFlagged, isCompact }) {
  if (error) return 'invalid';
  if (isCompact) return 'borderless';
  if (isFocused) return 'focused';
  return isFlagged ? 'flagged' : 'idle';
}

/** The input of a ReviewRow, before `children`. Only this component renders at a keystroke. */
const RowInput = ({ row, isCompact, isFlagged, onFocus, children, ...inputProps }) => {
  const { kind, isMultiline } = REVIEW_FIELDS[row.fieldName];
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    name: row.name,
    // The error "Add a name or a company" is on the name.
    rules: { deps: row.fieldName === 'company' ? ['fullName'] : undefined },
  });
  const boxState = getBoxState({ error, isFocused, isFlagged, isCompact });
  const isBorderless = boxState === 'borderless';
  const { fontScale } = useWindowDimensions();
  const textPadding = Math.max(0, TEXT_PADDING * (2 - fontScale));
  useAnnouncement(error?.message);

  const handleFocus = () => {
    setIsFocused(true);
    onFocus();
  };

  return (
    <>
      <View
        collapsable={false}
        className={isBorderless ? '-ml-0.5 -mr-2' : 'mb-1.5 mt-1'}
        style={isBorderless && { marginVertical: -textPadding }}
      >
        <InputBox state={boxState}>
          <PlainInput
            ref={ref}
            kind={kind}
            isMultiline={isMultiline}
            lineCount={isMultiline ? value.split('\n').length : 1}
            aria-label={row.accessibleName}
            aria-invalid={Boolean(error)}
            value={value}
            onChangeText={onChange}
            onFocus={handleFocus}
            onBlur={() => setIsFocused(false)}
            className={isBorderless ? 'px-0' : 'px-3'}
            {...inputProps}
          />
          <View
            className={clsx('-my-0.5 flex-row items-center self-start', isBorderless && '-mt-1.5')}
          >
            {children}
          </View>
        </InputBox>
      </View>
      {error && (
        <AppText variant="label" color="dangerText" role="alert">
          {error.message}
        </AppText>
      )}
    </>
  );
};

export default RowInput;
