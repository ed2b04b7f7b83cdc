import { clsx } from 'clsx';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A small sentence-case action inside a form, such as "Add phone". */
const LinkButton = ({ label, icon = 'plus', className, ...touchableProps }) => (
  <Touchable
    label={label}
    className={clsx('min-h-11 max-w-full flex-row items-center gap-1 rounded-input', className)}
    {...touchableProps}
  >
    <Icon name={icon} size={16} color="accent" />
    <AppText variant="label" weight="semibold" color="accent" className="shrink">
      {label}
    </AppText>
  </Touchable>
);

export default LinkButton;
