import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DividedList from '../../../components/DividedList';
import Icon from '../../../components/Icon';
import Surface from '../../../components/Surface';
import Touchable from '../../../components/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useContactLinks } from './useContactLinks';

const ContactLinkList = ({ contact }) => {
  const links = useContactLinks(contact);
  const isNarrow = useIsNarrow();
  if (links.length === 0) return null;

  return (
    <Surface>
      <DividedList inset={48}>
        {links.map(({ label, icon, text, open }, index) => (
          <Touchable
            key={index}
            role="link"
            label={`${label}: ${text}`}
            isDisabled={!open}
            onPress={open}
            className="min-h-11 flex-row gap-3 px-4 py-[11px]"
          >
            <Icon name={icon} size={20} color="muted" />
            <View className={isNarrow ? 'min-w-0 flex-1' : 'min-w-0 flex-1 flex-row gap-3'}>
              <AppText className="min-w-0 shrink grow">{text}</AppText>
              <AppText variant="metadata" color="muted" className="shrink-0 pt-[3px]">
                {label}
              </AppText>
            </View>
          </Touchable>
        ))}
      </DividedList>
    </Surface>
  );
};

export default ContactLinkList;
