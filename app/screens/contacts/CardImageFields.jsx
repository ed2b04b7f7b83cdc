import { View } from 'react-native';
import FormSection from '../../components/form/FormSection';
import IconButton from '../../components/IconButton';
import LinkButton from '../../components/LinkButton';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useServices } from '../../hooks/useServices';
import CardSlot from './CardSlot';

/** Each side of a card by its name, with its option of `updateContact` and its field. */
const CARD_SIDES = [
  { name: 'front', optionName: 'imageUri', fieldName: 'cardImageUri' },
  { name: 'back', optionName: 'backImageUri', fieldName: 'cardBackImageUri' },
];

/** The card images of `contact` after the unsaved `imageOptions`. The callbacks get a side. */
const CardImageFields = ({ contact, imageOptions, onReplace, onRemove }) => {
  const { files } = useServices();
  const isNarrow = useIsNarrow();

  const renderSide = (side) => {
    const { name, optionName, fieldName } = side;
    const storedUri = contact[fieldName] && files.getDocumentUri(contact[fieldName]);
    const uri = optionName in imageOptions ? imageOptions[optionName] : storedUri;
    return (
      <View key={name} className={isNarrow ? 'max-w-[240px]' : 'flex-1'}>
        <CardSlot
          source={uri && files.getImageSource(uri)}
          label={uri ? `Image of the ${name}` : `Add ${name} image`}
          onPress={() => onReplace(side)}
        />
        {uri && (
          <View className="-mb-3 flex-row items-center justify-between">
            <LinkButton
              icon="camera-outline"
              label="Replace"
              aria-label={`Replace ${name} image`}
              onPress={() => onReplace(side)}
              className="shrink"
            />
            <IconButton
              icon="trash-can-outline"
              size={18}
              color="muted"
              label={`Remove ${name} image`}
              onPress={() => onRemove(side)}
              className="-mr-1"
            />
          </View>
        )}
      </View>
    );
  };

  return (
    <FormSection>
      <View className={isNarrow ? 'gap-4' : 'flex-row gap-3'}>{CARD_SIDES.map(renderSide)}</View>
    </FormSection>
  );
};

export default CardImageFields;
