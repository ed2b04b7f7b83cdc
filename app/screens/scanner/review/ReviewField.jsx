import { clsx } from 'clsx';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import CardZoom from './CardZoom';
import FlagHelp from './FlagHelp';
import { REVIEW_FIELDS } from './reviewFields';
import RowInput from './RowInput';

const ENLARGED_LINE_HEIGHT = 68;

const Mark = ({ icon, color, variant, text }) => (
  <View className="shrink flex-row items-center gap-1">
    <Icon name={icon} size={15} color={color} />
    <AppText variant={variant} weight="semibold" color={color} className="shrink">
      {text}
    </AppText>
  </View>
);

/**
 * A ReviewRow: compact, or as an input while it `isActive` or was flagged. `review` holds the
 * `sides` and the actions on a row. `accessory` goes into the input and `children` below it.
 */
const ReviewField = ({ row, isActive, review, accessory, children }) => {
  const { label, noun, emptyRow } = REVIEW_FIELDS[row.fieldName];
  const { sideValue, accessibleName } = row;
  // A mark concerns the value that was read, so an edit clears it.
  const isAsRead = useWatch({
    name: row.name,
    exact: true,
    compute: (value) => Boolean(sideValue?.isFlagged || sideValue?.source) && value === row.value,
  });
  const isFlagged = isAsRead && sideValue.isFlagged;
  const isUnreadable = sideValue?.reason === 'unreadableScript';
  const isCompact = !isActive && !sideValue?.isFlagged;
  const flagText = isUnreadable ? 'Deckle can’t read this script' : 'Check this';
  const isFromQrCode = isAsRead && sideValue.source === 'qr';
  const labelText = (
    <AppText variant={isCompact ? 'metadata' : 'label'} color={isCompact ? 'muted' : 'secondary'}>
      {label}
    </AppText>
  );

  return (
    <View className={clsx('px-4', isCompact ? 'py-[7px]' : 'pb-1.5 pt-3')}>
      {isFromQrCode || isFlagged ? (
        <View className="flex-row flex-wrap items-center gap-x-2">
          {labelText}
          {isFromQrCode && <Mark icon="qrcode" color="success" variant="metadata" text="From QR" />}
          <View className="grow" />
          {isFlagged && <Mark icon="alert" color="warningText" variant="label" text={flagText} />}
        </View>
      ) : (
        labelText
      )}
      {isUnreadable && (
        <View className="mb-1 mt-1.5">
          <CardZoom
            side={review.sides[sideValue.sideIndex]}
            lineIndexes={sideValue.lineIndexes}
            zoom="line"
            height={ENLARGED_LINE_HEIGHT}
            hasOutline={false}
            label={`The ${noun} as printed`}
          />
        </View>
      )}
      <RowInput
        row={row}
        isCompact={isCompact}
        isFlagged={isFlagged}
        autoFocus={row.isAdded && isActive}
        placeholder={`${isCompact ? 'Add' : 'Type the'} ${noun}`}
        accessibilityHint={isFlagged ? flagText : undefined}
        onFocus={() => review.focusRow(row)}
      >
        {accessory}
        {emptyRow && isActive && (
          <IconButton
            icon="close"
            size={18}
            color="muted"
            label={`Clear ${accessibleName.toLowerCase()}`}
            onPress={() => review.clearRow(row)}
          />
        )}
        {review.hasLines && (
          <IconButton
            icon="format-list-bulleted"
            size={20}
            color={isFlagged ? 'warningText' : 'muted'}
            label={`Choose a line for ${accessibleName.toLowerCase()}`}
            onPress={() => review.chooseLine(row)}
          />
        )}
      </RowInput>
      {children}
      {isFlagged && <FlagHelp row={row} onTakeAlternative={() => review.takeAlternative(row)} />}
    </View>
  );
};

export default ReviewField;
