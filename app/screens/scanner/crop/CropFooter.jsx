import StepFooter from '../StepFooter';

/** A StepFooter with the crop tools. Without `onAddCard`, that button is absent. */
const CropFooter = ({ onRotate, onAddCard, onUseWholePhoto, ...footerProps }) => (
  <StepFooter
    textButtons={[
      { label: 'Rotate', icon: 'rotate-right', onPress: onRotate },
      ...(onAddCard ? [{ label: 'Add card', icon: 'plus', onPress: onAddCard }] : []),
      { label: 'Whole photo', icon: 'fit-to-screen-outline', onPress: onUseWholePhoto },
    ]}
    {...footerProps}
  />
);

export default CropFooter;
