import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';
import { useCopyText } from '@/lib/useCopyText';
import { useServices } from '@/services/ServicesContext';

export function FeedLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { openUrl } = useServices();
  const copyText = useCopyText(t('calendar.feed.copied'));
  const [lacksCalendarApp, setLacksCalendarApp] = useState(false);

  // The webcal scheme makes a calendar app subscribe; https would import the events once.
  const subscribeToFeed = (): Promise<void> =>
    openUrl(url.replace(/^https?:/, 'webcal:')).catch(() => setLacksCalendarApp(true));

  return (
    <Card heading={t('calendar.feed.link')}>
      <View style={[styles.url, { backgroundColor: colors.neutralTint }]}>
        <Text selectable variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {url}
        </Text>
      </View>
      <IconRow icon={Lock} text={t('calendar.feed.privacy')} />
      <Button icon={CalendarPlus} label={t('calendar.feed.subscribe')} onPress={subscribeToFeed} />
      {lacksCalendarApp && <Notice tone="warning" message={t('calendar.feed.noCalendarApp')} />}
      <Button variant="secondary" icon={Copy} label={t('calendar.feed.copy')} onPress={() => copyText(url)} />
      <Text variant="caption" color="textSecondary">
        {t('calendar.feed.instructions')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  url: { padding: spacing.md, borderRadius: radii.md },
});
