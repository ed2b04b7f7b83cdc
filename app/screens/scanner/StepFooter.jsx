import { View } from 'react-native';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import { useIsNarrow } from '../../hooks/useIsNarrow';

/** The buttons of a scan step, as Button props: a row of text buttons above the two main ones. */
const StepFooter = ({ textButtons = [], secondaryButton, primaryButton }) => {
  const isNarrow = useIsNarrow();
  return (
    <Footer>
      {textButtons.length > 0 && (
        <View className="-my-1.5 flex-row flex-wrap justify-evenly">
          {textButtons.map((button) => (
            <Button key={button.label} variant="text" size="compact" {...button} />
          ))}
        </View>
      )}
      <View className="flex-row gap-2.5">
        <Button variant="secondary" className="min-w-[36%] shrink grow" {...secondaryButton} />
        <Button
          className="shrink grow-[3]"
          {...primaryButton}
          icon={isNarrow ? undefined : primaryButton.icon}
        />
      </View>
    </Footer>
  );
};

export default StepFooter;
