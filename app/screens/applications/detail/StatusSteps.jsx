import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { APPLICATION_STATUSES } from '../../../records/applicationSchemas';
import { STATUSES } from '../../../resumes/applications/statuses';
import { formatCompactDate } from '../../../utils/dates';
import { joinNonEmpty } from '../../../utils/text';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

const Connector = ({ isVisible, isPassed }) => (
  <View className={clsx('h-0.5 flex-1', isVisible && (isPassed ? 'bg-ink' : 'bg-divider'))} />
);

function getMark(isCurrent, isDone) {
  if (isCurrent) return { name: 'record-circle', color: 'focus' };
  return isDone
    ? { name: 'check-circle', color: 'ink' }
    : { name: 'circle-outline', color: 'muted' };
}

const StatusSteps = ({ application: { status, statusDates }, onSelect }) => {
  const currentIndex = APPLICATION_STATUSES.indexOf(status);
  return (
    <View role="radiogroup" aria-label="Status" className="flex-row px-1 pb-2 pt-3">
      {APPLICATION_STATUSES.map((step, index) => {
        const isCurrent = index === currentIndex;
        const dateText = statusDates[step] && formatCompactDate(statusDates[step]);
        // An application can be closed at any step, so only the dated ones took place.
        const isDone = index < currentIndex && (status !== 'closed' || Boolean(dateText));
        return (
          <Touchable
            key={step}
            role="radio"
            label={joinNonEmpty([STATUSES[step].label, dateText], ', ')}
            aria-checked={isCurrent}
            onPress={() => onSelect(step)}
            className="min-h-[60px] flex-1 items-center"
          >
            <View className="mb-0.5 flex-row items-center self-stretch">
              <Connector isVisible={index > 0} isPassed={index <= currentIndex} />
              <Icon size={24} {...getMark(isCurrent, isDone)} />
              <Connector
                isVisible={index < APPLICATION_STATUSES.length - 1}
                isPassed={index < currentIndex}
              />
            </View>
            <AppText
              variant={isCurrent ? 'tag' : 'metadata'}
              color={isCurrent ? 'accent' : 'secondary'}
              {...TEXT_PROPS}
            >
              {STATUSES[step].label}
            </AppText>
            <AppText variant="tab" weight="regular" color="secondary" {...TEXT_PROPS}>
              {dateText}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

export default StatusSteps;
