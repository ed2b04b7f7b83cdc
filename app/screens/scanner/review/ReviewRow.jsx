import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import NameParts from '../../../forms/NameParts';
import { usePhoneLabel } from '../../../forms/usePhoneLabel';
import { useSocialNetwork } from '../../../forms/useSocialNetwork';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import ReviewField from './ReviewField';

const renderNameSummary = (summary) => (
  <AppText variant="metadata" color="muted" className="pointer-events-none pb-0.5">
    {summary}
  </AppText>
);

const NameRow = (props) => (
  <ReviewField {...props}>
    <View className={props.isActive ? '-mt-2 pb-2' : undefined}>
      <NameParts isOpen={props.isActive} renderSummary={renderNameSummary} />
    </View>
  </ReviewField>
);

/** `chip` stands beside the value where both fit, and otherwise below it. */
const ChipRow = ({ chip, children, ...props }) => {
  const isBelow = useIsNarrow() || props.isActive;
  return (
    <ReviewField {...props} accessory={!isBelow && chip}>
      {isBelow && <View className="flex-row">{chip}</View>}
      {children}
    </ReviewField>
  );
};

const PhoneRow = (props) => {
  const { chip, choices } = usePhoneLabel(props.row.name, props.row.accessibleName);
  return (
    <ChipRow {...props} chip={chip}>
      {choices}
    </ChipRow>
  );
};

const SocialLinkRow = (props) => {
  const { name, accessibleName } = props.row;
  const { networkLabel, pickNetwork } = useSocialNetwork(name.replace(/handle$/, 'network'));
  const chip = (
    <Chip
      text={networkLabel}
      label={`Network of ${accessibleName.toLowerCase()}, ${networkLabel}`}
      trailingIcon="chevron-down"
      onPress={pickNetwork}
    />
  );
  return <ChipRow {...props} chip={chip} />;
};

const ROW_COMPONENTS = { fullName: NameRow, phones: PhoneRow, socials: SocialLinkRow };

/** A ReviewField with the further controls of its kind of value. */
const ReviewRow = (props) => {
  const Row = ROW_COMPONENTS[props.row.fieldName] ?? ReviewField;
  return <Row {...props} />;
};

export default memo(ReviewRow);
