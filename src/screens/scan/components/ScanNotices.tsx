import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivityStore';

import { describeScan, type Scan } from '../scanState';

/** What the partner needs to know besides the result card below. */
export function ScanNotices({ supersededScan }: { supersededScan: Scan | null }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow();
  const description = supersededScan && describeScan(supersededScan, now);
  const name = supersededScan?.response?.booking?.travelerFirstName;

  return (
    <>
      {!isOnline && <Notice tone="warning" icon={WifiOff} message={t('scan.offline.title')} />}
      {description && (
        <Notice
          tone={description.tone}
          message={t('scan.earlierTicket', { result: [name, description.title].filter(Boolean).join(' · ') })}
        />
      )}
    </>
  );
}
