import { interFamilies } from '../../app/theme/tokens';
import { useTheme } from '../../app/theme/useTheme';
import { parseDate, toCalendarDate } from '../../app/utils/dates';

const INPUT_STYLE = {
  height: 44,
  padding: '0 12px',
  borderRadius: 10,
  font: `16px ${interFamilies.regular}`,
};

const DateInput = ({ date, onChange }) => {
  const { scheme, colors } = useTheme();
  return (
    <input
      type="date"
      aria-label="Date"
      max="9999-12-31"
      style={{ ...INPUT_STYLE, border: `1px solid ${colors.outlineStrong}`, colorScheme: scheme }}
      defaultValue={toCalendarDate(date)}
      onChange={({ target }) => target.value && onChange(parseDate(target.value))}
    />
  );
};

export default DateInput;
