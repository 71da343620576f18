import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** At normal text size, a header, a field and a footer need this height. */
const MIN_FORM_HEIGHT = 400;

/** `isSpaceLimited` is true while the keyboard leaves too little height for a fixed footer. */
export const useKeyboardState = () => {
  const { height, fontScale } = useWindowDimensions();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  const isVisible = keyboardHeight > 0;
  return {
    isVisible,
    isSpaceLimited:
      isVisible && height - keyboardHeight < MIN_FORM_HEIGHT * fontScale,
  };
};
