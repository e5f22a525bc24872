import { useWindowDimensions } from 'react-native';

const MIN_FULL_HEIGHT = 640;

/** Whether artwork has to shrink for the action below it to be seen without scrolling. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_HEIGHT;
}
