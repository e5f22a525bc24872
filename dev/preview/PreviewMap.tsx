import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/lib/useColors';
import type { PinMapProps } from '@/services/types';

const DEGREES_PER_POINT = 0.00002;

/** A drawn map that is always centred on the pin. A click moves the pin by its distance from the centre. */
export function PreviewMap({ pin, onPinChange, accessibilityLabel, style }: PinMapProps): ReactElement {
  const colors = useColors();

  const movePin = ({ currentTarget, nativeEvent }: GestureResponderEvent): void => {
    const bounds = (currentTarget as unknown as HTMLElement).getBoundingClientRect();
    onPinChange?.({
      lat: pin.lat - (nativeEvent.pageY - bounds.top - bounds.height / 2) * DEGREES_PER_POINT,
      lng: pin.lng + (nativeEvent.pageX - bounds.left - bounds.width / 2) * DEGREES_PER_POINT,
    });
  };

  return (
    <Pressable
      role="img"
      aria-label={accessibilityLabel}
      onPress={movePin}
      style={[styles.map, { backgroundColor: colors.successTint }, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 200"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d="M250 0c-30 60 60 110 30 200h80V0z" fill={colors.infoTint} />
        <Path
          d="M0 150c90-10 130-30 180-36s70-50 60-114M90 0c10 70 40 110 20 200"
          stroke={colors.surface}
          strokeWidth={9}
          fill="none"
        />
      </Svg>
      <MapPin size={36} color={colors.night} fill={colors.brand} style={styles.pin} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  map: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  pin: { zIndex: 1 },
});
