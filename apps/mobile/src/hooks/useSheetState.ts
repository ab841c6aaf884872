import { useState } from 'react';

interface SheetState<Content> {
  /** Kept after `close`, so that the sheet still shows it while it slides out. */
  content: Content | undefined;
  isVisible: boolean;
  open: (content: Content) => void;
  close: () => void;
}

export function useSheetState<Content>(): SheetState<Content> {
  const [content, setContent] = useState<Content>();
  const [isVisible, setIsVisible] = useState(false);
  return {
    content,
    isVisible,
    open(newContent) {
      setContent(newContent);
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
  };
}
