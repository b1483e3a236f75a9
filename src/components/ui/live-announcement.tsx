import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

interface LiveAnnouncementProps {
  message: string;
  /** Also announces the first `message`. */
  isAlert: boolean;
}

/** Announces each new `message` to VoiceOver, because iOS has no live regions. */
export function LiveAnnouncement({ message, isAlert }: LiveAnnouncementProps): null {
  const previousMessageRef = useRef(isAlert ? '' : message);

  useEffect(() => {
    const isNewMessage = message !== '' && message !== previousMessageRef.current;
    previousMessageRef.current = message;

    if (isNewMessage && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return null;
}
