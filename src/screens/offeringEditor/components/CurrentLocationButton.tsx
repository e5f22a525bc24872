import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { usePermission } from '@/lib/usePermission';
import { useServices } from '@/services/ServicesContext';
import type { Coordinates } from '@/services/types';
import { showSnackbar } from '@/stores/snackbarStore';

/** Asks for the permission when pressed, and gives way to a notice once it is denied. */
export function CurrentLocationButton({ onLocate }: { onLocate(position: Coordinates): void }): ReactElement {
  const { t } = useTranslation();
  const { location, openSettings } = useServices();
  const permission = usePermission(location);
  const [isLocating, setIsLocating] = useState(false);

  const locatePhone = async (): Promise<void> => {
    setIsLocating(true);
    try {
      if ((await permission.request()) === 'granted') onLocate(await location.getCurrentPosition());
    } catch {
      showSnackbar(t('editor.place.locationFailed'));
    } finally {
      setIsLocating(false);
    }
  };

  if (permission.status === 'denied') {
    const action = { label: t('editor.place.turnOnLocation'), onPress: openSettings };
    return <Notice tone="neutral" icon={LocateOff} message={t('editor.place.locationDenied')} action={action} />;
  }
  return (
    <Button
      variant="tonal"
      isCompact
      icon={LocateFixed}
      label={t('editor.place.useLocation')}
      isBusy={isLocating}
      onPress={locatePhone}
    />
  );
}
