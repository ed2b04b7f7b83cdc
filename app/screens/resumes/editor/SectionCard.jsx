import Divider from '../../../components/Divider';
import Surface from '../../../components/Surface';
import EditorRow from './EditorRow';

const SectionCard = ({ isOpen, onToggle, children, ...rowProps }) => (
  <Surface>
    <EditorRow
      aria-expanded={isOpen}
      trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
      onPress={onToggle}
      {...rowProps}
    />
    {isOpen && <Divider />}
    {isOpen && children}
  </Surface>
);

export default SectionCard;
