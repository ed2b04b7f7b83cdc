import MyCardScreen from '../screens/myCard/MyCardScreen';
import ProfileEditScreen from '../screens/myCard/ProfileEditScreen';

export const MY_CARD_ROUTES = {
  tabScreen: MyCardScreen,
  stackScreens: { ProfileEdit: ProfileEditScreen },
};
