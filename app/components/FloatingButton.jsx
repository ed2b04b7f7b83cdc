import Button from './Button';

/** Bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

const FloatingButton = (buttonProps) => (
  <Button size="floating" className="absolute bottom-4 right-4" {...buttonProps} />
);

export default FloatingButton;
