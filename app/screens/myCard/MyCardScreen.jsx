import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useAppStore } from '../../hooks/useAppStore';
import CardStackIllustration from './CardStackIllustration';
import CardStage from './CardStage';
import ShareCardButton from './ShareCardButton';

const MyCardScreen = ({ navigation }) => {
  const profile = useAppStore((state) => state.profile);
  const hasName = Boolean(profile?.fullName.trim());
  const editProfile = () => navigation.navigate('ProfileEdit');

  return (
    <Screen>
      <TabHeader title="My Card" action={hasName && <ShareCardButton profile={profile} />} />
      {profile ? (
        <CardStage profile={profile} onEdit={editProfile} />
      ) : (
        <EmptyState
          illustration={<CardStackIllustration />}
          title="Create your card"
          message="Add your details once, then share them with a QR code any phone can scan."
        >
          <Button label="Get started" icon="plus" onPress={editProfile} />
        </EmptyState>
      )}
    </Screen>
  );
};

export default MyCardScreen;
