import { use, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import { FormViewportContext } from './form-scroll-view';

/** Returns the props of a view that, while focused, scrolls into view whenever it or its `FormScrollView` resizes. */
export function useScrollIntoView(isFocused: boolean) {
  const viewport = use(FormViewportContext);
  const ref = useRef<View>(null);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused && ref.current) viewport?.scrollIntoView(ref.current);
  }, [isFocused, height, viewport]);

  return { ref, onLayout: ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height) };
}
