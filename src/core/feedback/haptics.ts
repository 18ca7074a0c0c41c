import * as Haptics from 'expo-haptics';

const IMPACT_STYLES = {
  save: Haptics.ImpactFeedbackStyle.Light,
  reorder: Haptics.ImpactFeedbackStyle.Medium,
  delete: Haptics.ImpactFeedbackStyle.Rigid,
};

export function playHaptic(event: keyof typeof IMPACT_STYLES): void {
  void Haptics.impactAsync(IMPACT_STYLES[event]);
}
