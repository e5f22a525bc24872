import MapPin from 'lucide-react-native/icons/map-pin';
import Move from 'lucide-react-native/icons/move';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconRow } from '@/components/IconRow';
import { FullScreenModal } from '@/components/overlays/FullScreenModal';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { formatCoordinates } from '@/lib/coordinates';
import { useServices } from '@/services/ServicesContext';
import type { Coordinates } from '@/services/types';

interface Props {
  pin: Coordinates;
  onChange(pin: Coordinates): void;
}

/** The pin is moved on a full-screen map, since a map that pans would capture the form's scrolling. */
export function PinPreview({ pin, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { PinMap } = useServices();
  const [movedPin, setMovedPin] = useState<Coordinates | null>(null);

  if (!PinMap) return <IconRow icon={MapPin} text={formatCoordinates(pin)} />;
  return (
    <View style={styles.frame}>
      <PinMap pin={pin} accessibilityLabel={t('editor.place.map')} style={styles.preview} />
      <Button
        variant="secondary"
        isCompact
        icon={Move}
        label={t('editor.place.movePin')}
        onPress={() => {
          Keyboard.dismiss();
          setMovedPin(pin);
        }}
        style={styles.moveButton}
      />
      {movedPin && (
        <FullScreenModal
          title={t('editor.place.movePin')}
          onDismiss={() => setMovedPin(null)}
          footer={
            <View style={styles.footer}>
              <Text variant="secondary" color="textSecondary">
                {t('editor.place.movePinHint')}
              </Text>
              <Button
                label={t('editor.place.confirmPin')}
                onPress={() => {
                  setMovedPin(null);
                  onChange(movedPin);
                }}
              />
            </View>
          }
        >
          <PinMap
            pin={movedPin}
            onPinChange={setMovedPin}
            accessibilityLabel={t('editor.place.map')}
            style={styles.fullMap}
          />
        </FullScreenModal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, overflow: 'hidden' },
  preview: { height: 180 },
  // Top right, since both platforms draw the map's attribution along its bottom edge.
  moveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  footer: { gap: spacing.md },
  fullMap: { flex: 1 },
});
