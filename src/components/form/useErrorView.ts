import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** The views of the enclosing Form that show an error. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

/** Returns the ref of a view to which the Form may scroll while hasError is true. */
export function useErrorView(hasError: boolean): RefObject<View | null> {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!hasError || !view) return;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, hasError]);
  return viewRef;
}
