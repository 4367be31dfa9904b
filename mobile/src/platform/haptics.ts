import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

export interface Haptics {
  playSelection: () => void;
  playImpact: () => void;
}

// Feedback is optional, so a device without a haptic engine is not an error.
function ignoreError(): void {}

export const deviceHaptics: Haptics = {
  playSelection: () => void selectionAsync().catch(ignoreError),
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError),
};
