import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintCard } from '@/components/HintCard';
import type { Schemas } from '@/lib/api/types';

/** More offerings than this share one warning. */
const MAX_WARNING_COUNT = 2;

export function UnbookableWarnings({ offerings }: { offerings: Schemas['OfferingSummary'][] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (offerings.length > MAX_WARNING_COUNT) {
    return (
      <HintCard
        icon={CalendarX}
        title={t('home.unbookable.manyTitle', { count: offerings.length })}
        message={t('home.unbookable.manyMessage')}
        action={{
          label: t('home.unbookable.manyAction'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Offerings', params: { status: 'published' } }),
        }}
      />
    );
  }
  return offerings.map(({ id, title }) => (
    <HintCard
      key={id}
      icon={CalendarX}
      title={t('home.unbookable.title', { title })}
      message={t('home.unbookable.message')}
      action={{
        label: t('home.unbookable.action'),
        onPress: () => navigation.navigate('SessionEditor', { offeringId: id }),
      }}
    />
  ));
}
