import { useEffect, useRef, useState, type RefCallback, type RefObject } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

const SCROLL_MARGIN = 72;

interface FieldScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the view that wraps all of the scrolling content. */
  contentRef: RefObject<View | null>;
  getFieldRef(fieldId: string): RefCallback<View>;
  /** Scrolls after the next render, whose error messages can move the field. */
  scrollToField(fieldId: string): void;
}

export function useFieldScrolling(): FieldScrolling {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [fieldViews] = useState(() => new Map<string, View | null>());
  const [request, setRequest] = useState<{ fieldId: string }>();

  useEffect(() => {
    if (!request || !contentRef.current) return;
    fieldViews.get(request.fieldId)?.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) });
    });
  }, [fieldViews, request]);

  return {
    scrollRef,
    contentRef,
    getFieldRef: (fieldId) => (view) => void fieldViews.set(fieldId, view),
    scrollToField: (fieldId) => setRequest({ fieldId }),
  };
}
