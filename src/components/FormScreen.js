import { useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { SPACE } from '../constants/theme';
import { useKeyboardState } from '../hooks/useKeyboardState';
import { Screen } from './Screen';

/** Leaves the field's counter visible too. */
const FIELD_MARGIN = SPACE.xxxl;

const scrollToFocusedInput = (scrollView, viewportHeight) =>
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    scrollView.getInnerViewRef(),
    (_left, top, _width, height) =>
      scrollView.scrollTo({
        y: Math.max(0, top + height + FIELD_MARGIN - viewportHeight),
      }),
  );

/** A `Screen` that keeps the focused field above the keyboard, and drops its footer when space is limited. */
export const FormScreen = ({ footer, ...screenProps }) => {
  const keyboard = useKeyboardState();
  const scrollViewRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  // Content that grows above the focused field would push it under the keyboard.
  useEffect(() => {
    if (keyboard.isVisible) {
      scrollToFocusedInput(scrollViewRef.current, viewportHeight);
    }
  }, [keyboard.isVisible, viewportHeight, contentHeight]);

  return (
    <Screen
      footer={!keyboard.isSpaceLimited && footer}
      scrollViewProps={{
        ref: scrollViewRef,
        onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
        onContentSizeChange: (_width, height) => setContentHeight(height),
      }}
      {...screenProps}
    />
  );
};
