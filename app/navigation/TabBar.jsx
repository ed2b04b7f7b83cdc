import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { useSnackbarClearance } from '../hooks/useSnackbarClearance';

const TabButton = memo(function TabButton({ tab, routeKey, isSelected, navigation }) {
  const { name, label, icon } = tab;
  const color = isSelected ? 'accent' : 'muted';
  const selectTab = () => {
    // Lists scroll to their top on this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  };
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      android_ripple={null}
      onPress={selectTab}
      className="flex-1 items-center gap-0.5 pb-1 pt-1.5"
    >
      <View
        className={clsx(
          'h-[30px] w-14 items-center justify-center overflow-hidden rounded-full',
          isSelected && 'bg-accent-soft',
        )}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      </View>
      <AppText
        variant="tab"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

const TabBar = ({ tabs, state, navigation, insets }) => {
  const handleLayout = useSnackbarClearance();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface px-2"
      onLayout={handleLayout}
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          routeKey={state.routes[index].key}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
};

export default TabBar;
