import DatePickerDialog from './DatePickerDialog';
import IosCalendar from './IosCalendar';

const IosDatePicker = (props) => <DatePickerDialog Calendar={IosCalendar} {...props} />;

export default IosDatePicker;
