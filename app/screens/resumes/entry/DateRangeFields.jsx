import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import FieldFrame from '../../../components/form/FieldFrame';
import FieldRow from '../../../components/form/FieldRow';
import SwitchRow from '../../../components/SwitchRow';
import MonthField from './MonthField';

const DateRangeFields = ({ labels }) => {
  const { setValue, trigger } = useFormContext();
  const { errors } = useFormState({ name: 'endDate' });
  const [startDate, endDate, current] = useWatch({ name: ['startDate', 'endDate', 'current'] });
  const changeValue = (name) => (value) => {
    setValue(name, value, { shouldDirty: true });
    trigger('endDate');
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
              onChange={changeValue('startDate')}
            />
          )}
          {labels.endDate && (
            <MonthField
              label={labels.endDate}
              value={current ? null : endDate}
              nearbyValue={startDate}
              placeholder={current ? 'Present' : undefined}
              isInvalid={Boolean(errors.endDate)}
              onChange={(month) => {
                setValue('current', false, { shouldDirty: true });
                changeValue('endDate')(month);
              }}
            />
          )}
        </FieldRow>
      </FieldFrame>
      {labels.current && (
        <SwitchRow label={labels.current} isOn={current} onChange={changeValue('current')} />
      )}
    </>
  );
};

export default DateRangeFields;
