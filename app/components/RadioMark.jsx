import Icon from './Icon';

const RadioMark = ({ isSelected }) => (
  <Icon
    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
    color={isSelected ? 'accent' : 'muted'}
  />
);

export default RadioMark;
