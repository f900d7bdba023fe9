import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../services/haptics';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const phoneHaptics: Haptics = {
  // Feedback that the system refuses is not an error for the user.
  play: (feedback) => void PLAYERS[feedback]().catch(() => undefined),
};
