import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { TextPromptDialog } from '@/components/overlays/TextPromptDialog';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { useIsOnline } from '@/stores/connectivityStore';

import { useUpdateBooking } from '../queries';

export function NoteCard({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateBooking = useUpdateBooking(booking.id, 'caller');
  const [isEditing, setIsEditing] = useState(false);
  const hasNote = booking.note !== '';

  return (
    <Card isFlush>
      <ListRow
        leading={<Icon icon={StickyNote} color={hasNote ? 'brandText' : 'textSecondary'} />}
        title={t(hasNote ? 'bookings.note.title' : 'bookings.note.add')}
        subtitle={booking.note}
        // Offline, an existing note stays at full contrast and only loses its action.
        isDisabled={!isOnline && !hasNote}
        onPress={isOnline || !hasNote ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <TextPromptDialog
          title={t('bookings.note.title')}
          message={t('bookings.note.message', { name: booking.travelerFirstName })}
          fieldLabel={t('bookings.note.field')}
          placeholder={t('bookings.note.placeholder')}
          initialText={booking.note}
          limits={limits.BookingPatch.note}
          confirmLabel={t('common.save')}
          onSubmit={(note) => updateBooking.mutateAsync({ note })}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
