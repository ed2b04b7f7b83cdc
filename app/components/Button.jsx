import { clsx } from 'clsx';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onLight', shadow: 'button' },
  secondary: {
    className: 'border border-outline bg-surface',
    color: 'ink',
    shadow: 'surface',
  },
  tonal: { className: 'bg-accent-soft', color: 'accentStrong' },
  destructive: { className: 'bg-danger', color: 'onDark', shadow: 'button' },
  text: { color: 'accent' },
  quiet: { color: 'secondary' },
  disabled: { className: 'bg-divider', color: 'secondary' },
};

const SIZES = {
  small: {
    className: 'min-h-9 gap-1.5 rounded-input px-3.5',
    iconSize: 18,
    fontSize: 13,
    hitSlop: 4,
  },
  compact: { className: 'min-h-11 gap-1.5 rounded-button px-2', iconSize: 18, fontSize: 13 },
  regular: { className: 'min-h-12 gap-2 rounded-button px-3', iconSize: 20, fontSize: 14 },
  floating: { className: 'min-h-14 gap-2 rounded-surface px-5', iconSize: 24, fontSize: 15 },
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isBusy = false,
  className,
  ...touchableProps
}) => {
  const { shadows } = useTheme();
  const {
    color,
    shadow,
    className: variantClassName,
  } = VARIANTS[isDisabled ? 'disabled' : variant];
  const { iconSize, fontSize, hitSlop, className: sizeClassName } = SIZES[size];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      hitSlop={hitSlop}
      className={clsx(
        'flex-row items-center justify-center py-1',
        variantClassName,
        sizeClassName,
        className,
      )}
      style={{ boxShadow: shadows[size === 'floating' ? 'floating' : shadow] }}
      {...touchableProps}
    >
      {isBusy && <Spinner size="small" color={color} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={iconSize} color={color} />}
      <AppText
        variant="button"
        color={color}
        maxFontSizeMultiplier={1.4}
        className="shrink text-center"
        style={{ fontSize }}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;
