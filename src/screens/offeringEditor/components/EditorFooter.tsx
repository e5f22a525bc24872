import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';

import type { SubmitAction } from '../submitOffering';

interface Props {
  isDraft: boolean;
  busyAction: SubmitAction | null;
  onSubmit(action: SubmitAction): void;
}

export function EditorFooter({ isDraft, busyAction, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const getButtonProps = (action: Exclude<SubmitAction, 'addDates'>): ComponentProps<typeof Button> => ({
    label: t(`editor.${action}`),
    isBusy: busyAction === action,
    onPress: () => onSubmit(action),
  });

  if (!isDraft) return <Button {...getButtonProps('saveChanges')} requiresConnection />;
  return (
    <ButtonRow>
      <Button {...getButtonProps('saveDraft')} variant="secondary" />
      <Button {...getButtonProps('publish')} requiresConnection />
    </ButtonRow>
  );
}
