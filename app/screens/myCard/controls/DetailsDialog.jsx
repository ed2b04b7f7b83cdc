import { useState } from 'react';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DividedList from '../../../components/DividedList';
import CheckboxMark from '../../../components/CheckboxMark';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { isDetailExcluded, listDetails, toggleDetail } from '../../../contacts/sharedDetails';
import Dialog from '../../../modals/Dialog';
import { joinLines } from '../../../utils/text';

const ICONS = {
  alternateName: 'translate',
  jobTitle: 'briefcase-outline',
  department: 'sitemap-outline',
  company: 'domain',
  phone: 'phone-outline',
  email: 'email-outline',
  website: 'web',
  social: 'link-variant',
  address: 'map-marker-outline',
};

/** Answers with the new `excludedValues` of `card`, however it is closed. */
const DetailsDialog = ({ card, onAnswer }) => {
  const [excludedValues, setExcludedValues] = useState(card.excludedValues);
  const editedCard = { ...card, excludedValues };
  const closeDialog = () => onAnswer(excludedValues);

  return (
    <Dialog
      title="Details on this code"
      message="Your name is always included. The card, its images and the contact file carry the same details."
      onClose={closeDialog}
      actions={<Button label="Done" onPress={closeDialog} />}
    >
      <View className="-mx-5">
        <DividedList inset={54}>
          {listDetails(card).map((detail, index) => {
            const isIncluded = !isDetailExcluded(editedCard, detail);
            return (
              <Touchable
                key={index}
                role="checkbox"
                label={`${detail.title}: ${detail.value}`}
                aria-checked={isIncluded}
                onPress={() => setExcludedValues(toggleDetail(editedCard, detail))}
                className="min-h-12 flex-row items-center gap-3 px-5 py-1.5"
              >
                <Icon name={ICONS[detail.kind]} color="secondary" />
                <View className="flex-1">
                  <AppText variant="metadata" color="secondary">
                    {detail.title}
                  </AppText>
                  <AppText color={isIncluded ? 'ink' : 'secondary'} numberOfLines={2}>
                    {detail.handle ?? joinLines(detail.value)}
                  </AppText>
                </View>
                <CheckboxMark isChecked={isIncluded} />
              </Touchable>
            );
          })}
        </DividedList>
      </View>
    </Dialog>
  );
};

export default DetailsDialog;
