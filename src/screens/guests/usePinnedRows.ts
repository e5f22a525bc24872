import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

interface PinnedRows {
  pinnedIds: string[];
  pinRow(bookingId: string): void;
}

/**
 * The bookings checked in from the list since it was focused or searchText changed. If their rows moved when a slow
 * response arrived, the partner's next tap could check in the wrong guest.
 */
export function usePinnedRows(searchText: string): PinnedRows {
  const [pinnedIds, setPinnedIds] = useState<string[]>([]);
  const [pinnedSearchText, setPinnedSearchText] = useState(searchText);
  if (pinnedSearchText !== searchText) {
    setPinnedSearchText(searchText);
    setPinnedIds([]);
  }
  useFocusEffect(useCallback(() => () => setPinnedIds([]), []));

  const pinRow = useCallback((bookingId: string) => setPinnedIds((ids) => [...ids, bookingId]), []);
  return { pinnedIds, pinRow };
}
