import { useNavigation } from '@react-navigation/native';

import { formatLocalDate, getMonthRange } from '@/lib/dateTime';
import type { BookingFilter } from '@/navigation/types';

/** Returns the function that opens the bookings behind one of month's figures. */
export function useOpenMonthBookings(month: string): (title: string, filter: BookingFilter) => void {
  const navigation = useNavigation();
  return (title, filter) =>
    navigation.navigate('FilteredBookings', {
      title,
      subtitle: formatLocalDate(month, 'monthYear'),
      filter: { ...filter, ...getMonthRange(month) },
    });
}
