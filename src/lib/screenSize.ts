import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 640;

/** The window's size divided by the font scale, since large text takes room as a small screen does. */
function useScaledWindowSize(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}

/** Whether there is no room for a row's decorations. */
export function useIsNarrowScreen(): boolean {
  return useScaledWindowSize().width < MIN_REGULAR_WIDTH;
}

/** Whether artwork has to shrink for the action below it to be seen without scrolling. */
export function useIsShortScreen(): boolean {
  return useScaledWindowSize().height < MIN_REGULAR_HEIGHT;
}
