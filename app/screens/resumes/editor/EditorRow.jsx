import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconBadge from '../../../components/IconBadge';
import Touchable from '../../../components/Touchable';
import { joinNonEmpty } from '../../../utils/text';

const EditorRow = ({
  icon,
  title,
  valueText,
  trailingIcon = 'chevron-right',
  ...touchableProps
}) => (
  <Touchable
    label={joinNonEmpty([title, valueText], ', ')}
    className="min-h-[50px] flex-row items-center gap-3 py-1.5 pl-4 pr-3"
    {...touchableProps}
  >
    <IconBadge icon={icon} />
    <AppText variant="rowTitle" className="max-w-[65%]">
      {title}
    </AppText>
    <AppText variant="subtitle" color="secondary" numberOfLines={1} className="flex-1 text-right">
      {valueText}
    </AppText>
    <Icon name={trailingIcon} />
  </Touchable>
);

export default EditorRow;
