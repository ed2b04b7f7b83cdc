import { useShallow } from 'zustand/react/shallow';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import {
  getOwnCardId,
  getOwnCardLabel,
  listOwnCards,
  MAX_OWN_CARD_COUNT,
} from '../../records/ownCards';
import CardStackIllustration from './CardStackIllustration';
import CardStage from './CardStage';
import CardChips from './controls/CardChips';
import NewCardDialog from './controls/NewCardDialog';

/** The route parameter `qrRequestId` shows the QR side whenever it changes. */
const MyCardScreen = ({ navigation, route }) => {
  const { showDialog } = useOverlays();
  const cards = useAppStore(useShallow(listOwnCards));
  const selectedId = useAppStore((state) => state.settings.selectedOwnCardId);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const card = cards.find((candidate) => getOwnCardId(candidate) === selectedId) ?? cards[0];
  const canAddCard = Boolean(card) && cards.length < MAX_OWN_CARD_COUNT;
  const openForm = (params) => navigation.navigate('ProfileEdit', params);

  const addCard = async () => {
    const choice = await showDialog(NewCardDialog, { label: getOwnCardLabel(card) });
    if (choice) openForm({ copiedCardId: choice === 'copy' ? getOwnCardId(card) : undefined });
  };

  return (
    <Screen>
      <TabHeader
        title="My Card"
        action={
          canAddCard && (
            <Button
              label="New card"
              icon="plus"
              variant="text"
              size="compact"
              className="-mr-2"
              onPress={addCard}
            />
          )
        }
      >
        {cards.length > 1 && (
          <CardChips
            cards={cards}
            selectedCard={card}
            onSelect={(selectedOwnCardId) => updateSettings({ selectedOwnCardId })}
          />
        )}
      </TabHeader>
      {card && (
        <CardStage
          card={card}
          qrRequestId={route.params?.qrRequestId}
          onEdit={() => openForm({ cardId: getOwnCardId(card) })}
        />
      )}
      {!card && (
        <EmptyState
          illustration={<CardStackIllustration />}
          title="Create your card"
          message="Add your details once, then share them with a QR code any phone can scan."
        >
          <Button label="Get started" icon="plus" onPress={() => openForm({})} />
        </EmptyState>
      )}
    </Screen>
  );
};

export default MyCardScreen;
