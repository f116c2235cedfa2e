/** Announces `message` through VoiceOver when it changes, since iOS has no live regions. */
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function useAnnouncement(message: string | undefined): void {
  // Undefined outside the navigator, where notices are rendered.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isVisible = navigation?.isFocused() ?? true;
    if (Platform.OS === 'ios' && message && isVisible) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message, navigation]);
}
