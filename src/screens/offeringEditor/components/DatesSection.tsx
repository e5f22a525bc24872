import { useNavigation } from '@react-navigation/native';
import { useField } from 'formik';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import type { SelectOption } from '@/components/form/selectOptions';
import { SwitchRow } from '@/components/form/SwitchRow';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatDuration } from '@/lib/duration';
import { useIsOnline } from '@/stores/connectivityStore';

import { SectionCard } from './SectionCard';
import { UpcomingSessions } from './UpcomingSessions';

const CUTOFF_MINUTES = ['0', '30', '60', '120', '240', '720', '1440', '2880', '10080'];

interface Props {
  /** Undefined until the server has the draft. */
  offering: Schemas['Offering'] | undefined;
  isBusy: boolean;
  onAdd(): void;
}

export function DatesSection({ offering, isBusy, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [{ value: isInstant }, , { setValue: setIsInstant }] = useField<boolean>('instantConfirmation');
  const nextStartsAt = offering?.nextSessionStartsAt;
  const onlineHint = nextStartsAt ? undefined : t('editor.dates.empty');

  const createCutoffOption = (value: string): SelectOption => ({
    value,
    label:
      value === '0'
        ? t('editor.dates.noCutoff')
        : t('editor.dates.cutoff', { duration: formatDuration(Number(value)) }),
  });

  return (
    <SectionCard
      title={t('editor.steps.dates')}
      accessory={
        nextStartsAt && (
          <Button
            variant="link"
            label={t('editor.dates.seeAll')}
            onPress={() => navigation.navigate('OfferingSessions', { offeringId: offering.id })}
            style={styles.link}
          />
        )
      }
    >
      {nextStartsAt && (
        <UpcomingSessions offeringId={offering.id} timezone={offering.timezone} nextStartsAt={nextStartsAt} />
      )}
      <Field name="sessions" hint={isOnline ? onlineHint : t('editor.dates.offline')}>
        <Button
          variant="tonal"
          isCompact
          icon={CalendarPlus}
          label={t('sessions.add')}
          requiresConnection
          isBusy={isBusy}
          onPress={onAdd}
        />
      </Field>
      <Divider />
      <SelectField
        name="bookingCutoffMin"
        label={t('editor.fields.bookingCutoffMin')}
        options={CUTOFF_MINUTES.map(createCutoffOption)}
        createOption={createCutoffOption}
      />
      <View style={styles.switchRow}>
        <SwitchRow
          title={t('editor.fields.instantConfirmation')}
          subtitle={t(isInstant ? 'editor.dates.instantOn' : 'editor.dates.instantOff')}
          value={isInstant}
          onChange={setIsInstant}
        />
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.md },
  switchRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
