import { clsx } from 'clsx';
import { View } from 'react-native';
import { useGoBack } from '../hooks/useGoBack';
import AppText from './AppText';
import HeaderBar from './HeaderBar';
import IconButton from './IconButton';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back', size: 30 },
  close: { icon: 'close', label: 'Close', size: 24 },
};

/** A `titleAlignment` of 'start' gives the title the space that several `actions` leave. */
const StackHeader = ({
  title,
  titleAlignment = 'center',
  leading = 'back',
  onLeave,
  actions,
  hasDivider,
  children,
}) => {
  const goBack = useGoBack();
  const isCentered = titleAlignment === 'center';
  return (
    <HeaderBar hasDivider={hasDivider}>
      <View className="min-h-[52px] flex-row items-center gap-1">
        {/* Yoga adds a minimum width to the flex basis, which would move the title off center. */}
        <View className={isCentered ? 'grow basis-0' : undefined}>
          <IconButton
            {...LEADING_BUTTONS[leading]}
            color="ink"
            onPress={onLeave ?? goBack}
            className="ml-1.5"
          />
        </View>
        {Boolean(title) && (
          <AppText
            variant="header"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="max-w-[52%] shrink"
          >
            {title}
          </AppText>
        )}
        <View className={clsx('grow flex-row items-center justify-end', isCentered && 'basis-0')}>
          <View className="flex-row items-center gap-1 pr-4">{actions}</View>
        </View>
      </View>
      {children}
    </HeaderBar>
  );
};

export default StackHeader;
