import { useFormikContext } from 'formik';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { FormError } from '@/components/form/FormError';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';

interface Props {
  recipient: string;
  onDone(): void;
  onChangeEmail(): void;
}

/** The server answers 202 for any address, so the text must not claim that an account exists. */
export function ResetLinkSent({ recipient, onDone, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useFormikContext();
  return (
    <Animated.View entering={FadeIn} style={styles.content}>
      <View style={styles.titleRow}>
        <IconBadge icon={MailCheck} tone="success" size={44} />
        <Text role="heading" variant="headline" style={styles.title}>
          {t('auth.forgotPassword.sentTitle')}
        </Text>
      </View>
      <Text>{t('auth.forgotPassword.sentMessage', { email: recipient })}</Text>
      <Text variant="secondary" color="textSecondary">
        {t('auth.forgotPassword.sentHint')}
      </Text>
      <FormError />
      <Button label={t('auth.forgotPassword.done')} onPress={onDone} />
      <Button
        variant="secondary"
        label={t('auth.forgotPassword.resend')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button variant="link" label={t('auth.forgotPassword.changeEmail')} onPress={onChangeEmail} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
