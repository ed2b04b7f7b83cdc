import { colors, interFamilies } from '../../app/theme/tokens';
import { parseDate, toCalendarDate } from '../../app/utils/dates';

const INPUT_STYLE = {
  height: 44,
  padding: '0 12px',
  border: `1px solid ${colors.outlineStrong}`,
  borderRadius: 10,
  font: `16px ${interFamilies.regular}`,
};

const DateInput = ({ date, onChange }) => (
  <input
    type="date"
    aria-label="Date"
    max="9999-12-31"
    style={INPUT_STYLE}
    defaultValue={toCalendarDate(date)}
    onChange={({ target }) => target.value && onChange(parseDate(target.value))}
  />
);

export default DateInput;
