import { createContext, useContext } from 'react';

import { lightColors, type Colors } from '@/constants/theme';

/** App provides the colours, so that each text and icon need not subscribe to the phone's appearance. */
export const ColorsContext = createContext(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
