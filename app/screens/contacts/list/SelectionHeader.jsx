import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import HeaderBar from '../../../components/HeaderBar';
import IconButton from '../../../components/IconButton';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { formatNumber } from '../../../utils/text';

const SelectionHeader = ({ selection }) => {
  useAndroidBack(selection.exitSelection, useIsFocused());
  return (
    <HeaderBar hasDivider={false}>
      <View className="min-h-14 flex-row items-center gap-1 pl-1.5 pr-4">
        <IconButton
          icon="close"
          size={24}
          color="ink"
          label="Cancel selection"
          onPress={selection.exitSelection}
        />
        <AppText
          variant="dialogTitle"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {`${formatNumber(selection.contacts.length)} selected`}
        </AppText>
        <Button
          label={selection.isAllSelected ? 'Select none' : 'Select all'}
          variant="text"
          size="small"
          onPress={selection.toggleAllContacts}
        />
      </View>
    </HeaderBar>
  );
};

export default SelectionHeader;
