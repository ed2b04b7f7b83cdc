import Icon from './Icon';

const CheckboxMark = ({ isChecked }) => (
  <Icon
    name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    color={isChecked ? 'accent' : 'muted'}
  />
);

export default CheckboxMark;
