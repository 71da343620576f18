import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { HELP_TITLE } from '../answerText';

/** Has the screen reader say each answer that arrives, and not the one that the thread opened with. */
export const useAnswerAnnouncement = latestExchange => {
  const initialExchangeRef = useRef(latestExchange);
  useEffect(() => {
    if (latestExchange && latestExchange !== initialExchangeRef.current) {
      const { moveType, answer } = latestExchange;
      AccessibilityInfo.announceForAccessibility(
        moveType === 'get_help' ? HELP_TITLE : answer,
      );
    }
  }, [latestExchange]);
};
