/** A view whose changes screen readers announce. */
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface Props extends ViewProps {
  /** The text for VoiceOver. TalkBack reads `children` instead. */
  announcement?: string;
}

export function LiveRegion({ announcement, ...viewProps }: Props): ReactElement {
  useAnnouncement(announcement);
  return (
    <View
      // View flattening ignores `aria-live`, and would move `children` out of the native view.
      collapsable={false}
      aria-live={viewProps.role === 'alert' ? 'assertive' : 'polite'}
      {...viewProps}
    />
  );
}
