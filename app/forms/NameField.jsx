import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import NameParts from './NameParts';
import PersonTextField from './PersonTextField';

/** The full name, and below it the given and family name, which open for correction. */
const NameField = () => {
  const [isOpen, setIsOpen] = useState(false);

  const renderSummary = (summary) => (
    <Touchable
      label={`Correct the name parts: ${summary}`}
      onPress={() => setIsOpen(true)}
      className="-mb-3 min-h-11 flex-row items-center gap-1.5 pb-2"
    >
      <AppText variant="label" color="secondary" numberOfLines={2} className="shrink">
        {summary}
      </AppText>
      <Icon name="pencil-outline" size={16} color="accent" />
    </Touchable>
  );

  return (
    <View>
      <PersonTextField name="fullName" label="Full name" kind="name" />
      <NameParts isOpen={isOpen} renderSummary={renderSummary} />
    </View>
  );
};

export default NameField;
