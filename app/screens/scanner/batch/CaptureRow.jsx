import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import GroupedRow from '../../../components/GroupedRow';
import Icon from '../../../components/Icon';
import Photo from '../../../components/Photo';
import Touchable from '../../../components/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useStoredImageSource } from '../../../hooks/useStoredImageSource';
import { joinNonEmpty } from '../../../utils/text';
import { describeCard } from './describeCard';

const THUMBNAIL_STYLE = { width: 60, height: 36 };
const TEXT_INSET = 84;
const MAX_SIDE_BADGE_LENGTH = 17;

/** A BatchCard in its group, whose rounded ends are the rows that are `isFirst` and `isLast`. */
const CaptureRow = ({
  card,
  number,
  isDuplicate,
  isFirst,
  isLast,
  isDisabled,
  onOpen,
  onRetake,
}) => {
  const source = useStoredImageSource(card.front.cardImageUri);
  const isNarrow = useIsNarrow();
  const { group, status, ...person } = describeCard(card, isDuplicate);
  const name = person.name || `Card ${number}`;
  const hasStatusText = group !== 'check' && group !== 'ready';
  const subtitle = joinNonEmpty(
    [hasStatusText ? status : person.subtitle, card.back && '2 sides'],
    ' · ',
  );
  // Beside the name, a long badge would cut it.
  const isBadgeBelow = isNarrow || status.length > MAX_SIDE_BADGE_LENGTH;
  const badge = group === 'check' && (
    <View className="self-start rounded-full bg-warning-soft px-2.5 py-1">
      <AppText variant="tag" color="warningText">
        {status}
      </AppText>
    </View>
  );

  return (
    <GroupedRow
      isFirst={isFirst}
      isLast={isLast}
      dividerInset={TEXT_INSET}
      collapsable={false}
      className="mx-4"
    >
      <View className="flex-row items-center">
        <Touchable
          label={`${name}, ${status}`}
          accessibilityHint={subtitle}
          isDisabled={isDisabled}
          onPress={() => onOpen(card.id)}
          className="min-h-[60px] flex-1 flex-row items-center gap-3 px-3 py-2"
        >
          <View
            className="items-center justify-center overflow-hidden rounded-thumbnail border border-divider bg-background"
            style={THUMBNAIL_STYLE}
          >
            {source ? (
              <Photo source={source} style={THUMBNAIL_STYLE} />
            ) : (
              <Icon name="image-outline" color="outlineStrong" />
            )}
          </View>
          <View className="flex-1">
            <AppText variant="rowTitle" numberOfLines={1}>
              {name}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="subtitle" color="secondary" numberOfLines={hasStatusText ? 3 : 1}>
                {subtitle}
              </AppText>
            )}
            {isBadgeBelow && badge && <View className="mt-1">{badge}</View>}
          </View>
          {!isBadgeBelow && badge && <View>{badge}</View>}
          {group === 'ready' && <Icon name="check-circle" color="success" />}
          {group === 'outlined' && <Icon name="chevron-right" color="muted" />}
          {group === 'queued' && <Icon name="timer-sand" color="muted" />}
        </Touchable>
        {group === 'retake' && (
          <Button
            label="Retake"
            aria-label={`Retake ${name}`}
            variant="tonal"
            size="small"
            isDisabled={isDisabled}
            onPress={() => onRetake(card.id)}
            className="mr-3"
          />
        )}
      </View>
    </GroupedRow>
  );
};

export default memo(CaptureRow);
