import { clsx } from 'clsx';
import { View } from 'react-native';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useIsNarrow } from '../../hooks/useIsNarrow';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * The main buttons appear under the finger that ended the previous step, so they ignore touches at
 * first. Otherwise a double tap would save or discard a card that the user has not seen.
 */
const GuardedRow = ({ children }) => {
  const isTouchable = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return (
    <View
      collapsable={false}
      className={clsx('flex-row gap-2.5', !isTouchable && 'pointer-events-none')}
    >
      {children}
    </View>
  );
};

/** The buttons of a scan step, as Button props: a row of text buttons above the two main ones. */
const StepFooter = ({ textButtons = [], secondaryButton, primaryButton }) => {
  const isNarrow = useIsNarrow();
  const hidesTextIcons = isNarrow && textButtons.length > 2;

  return (
    <Footer>
      {textButtons.length > 0 && (
        <View className="-my-1.5 flex-row flex-wrap justify-evenly">
          {textButtons.map((button) => (
            <Button
              key={button.label}
              variant="text"
              size="compact"
              {...button}
              icon={hidesTextIcons ? undefined : button.icon}
            />
          ))}
        </View>
      )}
      <GuardedRow>
        <Button variant="secondary" className="min-w-[36%] shrink grow" {...secondaryButton} />
        <Button
          className="shrink grow-[3]"
          {...primaryButton}
          icon={isNarrow ? undefined : primaryButton.icon}
        />
      </GuardedRow>
    </Footer>
  );
};

export default StepFooter;
