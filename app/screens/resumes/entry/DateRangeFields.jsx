import { useFormState, useWatch } from 'react-hook-form';
import FieldFrame from '../../../components/form/FieldFrame';
import FieldRow from '../../../components/form/FieldRow';
import SwitchRow from '../../../components/SwitchRow';
import { getDateFields } from '../../../resumes/imports/readDates';
import MonthField from './MonthField';

const DATE_FIELD_NAMES = ['startDate', 'startPrecision', 'endDate', 'endPrecision', 'current'];

const DateRangeFields = ({ form: { control, setValue, trigger }, labels }) => {
  const { errors } = useFormState({ control, name: 'endDate' });
  const [startDate, startPrecision, endDate, endPrecision, current] = useWatch({
    control,
    name: DATE_FIELD_NAMES,
  });
  const changeValues = (values) => {
    for (const [name, value] of Object.entries(values))
      setValue(name, value, { shouldDirty: true });
    trigger('endDate');
  };
  const changeStart = (date) => {
    const fields = getDateFields(date, null);
    changeValues({ startDate: fields.startDate, startPrecision: fields.startPrecision });
  };
  const changeEnd = (date) => {
    const fields = getDateFields(null, date);
    changeValues({ endDate: fields.endDate, endPrecision: fields.endPrecision, current: false });
  };

  return (
    <>
      <FieldFrame errorText={errors.endDate?.message}>
        <FieldRow>
          {labels.startDate && (
            <MonthField
              label={labels.startDate}
              value={startDate}
              nearbyValue={endDate}
              precision={startPrecision}
              onChange={changeStart}
            />
          )}
          {labels.endDate && (
            <MonthField
              label={labels.endDate}
              value={current ? null : endDate}
              nearbyValue={startDate}
              placeholder={current ? 'Present' : undefined}
              isInvalid={Boolean(errors.endDate)}
              precision={endPrecision}
              onChange={changeEnd}
            />
          )}
        </FieldRow>
      </FieldFrame>
      {labels.current && (
        <SwitchRow
          label={labels.current}
          isOn={current}
          onChange={(isOn) => changeValues({ current: isOn })}
        />
      )}
    </>
  );
};

export default DateRangeFields;
