import { clsx } from 'clsx';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { joinNonEmpty } from '../../utils/text';
import RowText from '../resumes/RowText';

export const ROW_TEXT_INSET = 66;

/** A pressable row. It ends in a chevron unless `trailing` is given. `children` overlay it. */
const ListRow = ({
  leading,
  title,
  subtitle,
  trailing,
  className,
  children,
  ...touchableProps
}) => (
  <Touchable
    label={joinNonEmpty([title, subtitle], ', ')}
    className={clsx('min-h-14 flex-row items-center gap-3 px-3.5 py-2.5', className)}
    {...touchableProps}
  >
    {children}
    {leading}
    <RowText title={title} subtitle={subtitle} />
    {trailing ?? <Icon name="chevron-right" color="muted" />}
  </Touchable>
);

export default ListRow;
