import * as Haptics from 'expo-haptics';

// Feedback is optional: a device without a haptic engine must not fail the action that asked for it.
const ignoreFailure = (feedback) => feedback.catch(() => {});

export const haptics = {
  notifySuccess: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  notifyError: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  notifySelection: () => ignoreFailure(Haptics.selectionAsync()),
};
