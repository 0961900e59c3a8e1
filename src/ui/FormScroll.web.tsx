import { useRef } from 'react';
import { ScrollView } from 'react-native';
import type * as Phone from './FormScroll';

/** A body with no control in it takes the focus itself, so that arrow keys can scroll it. */
export const FormScroll: typeof Phone.FormScroll = (props) => {
  const scroll = useRef<ScrollView>(null);
  const offerFocus = () => {
    const body: unknown = scroll.current?.getScrollableNode();
    if (!(body instanceof HTMLElement)) return;
    if (body.querySelector('input, textarea, [tabindex="0"]')) body.removeAttribute('tabindex');
    else body.tabIndex = 0;
  };
  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={offerFocus}
      {...props}
    />
  );
};
