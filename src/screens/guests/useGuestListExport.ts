import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/lib/api/types';
import { useServices } from '@/services/ServicesContext';
import { showSnackbar } from '@/stores/snackbarStore';

import { renderGuestListHtml } from './guestListDocument';

/** Shares or prints the list from what is on the phone, so it works offline. */
export function useGuestListExport(
  session: Schemas['Session'],
  bookings: Schemas['Booking'][],
): UseMutationResult<void, Error, 'pdf' | 'printer'> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async (target: 'pdf' | 'printer') => {
      const html = renderGuestListHtml(session, bookings, Date.now());
      if (target === 'printer') await sharing.printHtml(html);
      else await sharing.sharePdf({ fileName: `guest-list-${session.localDate}.pdf`, html });
    },
    onError: () => showSnackbar(t('guests.document.failed')),
  });
}
