import * as Haptics from 'expo-haptics';

export const haptics = {
  signalSelection: () => Haptics.selectionAsync(),
  signalSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  signalImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
