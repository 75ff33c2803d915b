import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Type } from '@/components/ui/type';

/** An error that screen readers announce as it appears. Shows nothing without a message. */
export const ErrorText = ({ message }: { message?: string | null }) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? (
    <Type role="alert" tone="error">
      {message}
    </Type>
  ) : null;
};
