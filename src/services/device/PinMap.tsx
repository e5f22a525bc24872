import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';

import { useColors } from '@/lib/useColors';
import type { PinMapProps } from '@/services/types';

/** About one kilometre from north to south. */
const INITIAL_SPAN_DEGREES = 0.01;

export function PinMap({ pin, onPinChange, accessibilityLabel, style }: PinMapProps): ReactElement {
  const colors = useColors();
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const { lat: latitude, lng: longitude } = pin;
  const isInteractive = onPinChange !== undefined;

  // Moving only the centre keeps the partner's zoom. A map ignores camera commands until it is ready.
  useEffect(() => {
    if (isMapReady) mapRef.current?.animateCamera({ center: { latitude, longitude } });
  }, [isMapReady, latitude, longitude]);

  const movePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, style, !isInteractive && styles.static]}
    >
      <MapView
        ref={mapRef}
        initialRegion={{
          latitude,
          longitude,
          latitudeDelta: INITIAL_SPAN_DEGREES,
          longitudeDelta: INITIAL_SPAN_DEGREES,
        }}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={movePin}
        // Google Maps reports a tap on a landmark here instead of in onPress.
        onPoiClick={movePin}
        style={StyleSheet.absoluteFill}
      >
        <Marker
          coordinate={{ latitude, longitude }}
          pinColor={colors.brand}
          draggable={isInteractive}
          stopPropagation
          onDragEnd={movePin}
        />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  static: { pointerEvents: 'none' },
});
