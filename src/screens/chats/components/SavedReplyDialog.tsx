import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { TextField } from '@/components/form/TextField';
import { FormDialog } from '@/components/overlays/FormDialog';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { createTextSchema } from '@/lib/form/fieldSchemas';
import { useApiForm } from '@/lib/form/useApiForm';

import { useSaveReply } from '../savedReplyQueries';

const validationSchema = object({
  title: createTextSchema(limits.SavedReplyInput.title),
  text: createTextSchema(limits.SavedReplyInput.text),
});

interface Props {
  /** A new reply has its id already, so that a retry creates no second one. */
  reply: Schemas['SavedReply'];
  onDismiss(): void;
}

export function SavedReplyDialog({ reply, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const saveReply = useSaveReply(reply.id);
  const form = useApiForm({
    initialValues: { title: reply.title, text: reply.text },
    validationSchema,
    mapFieldError: ({ field, limit }) =>
      field === 'savedReplies'
        ? { field: 'text', message: t('chats.savedReplies.limitReached', { limit }) }
        : undefined,
    onSubmit: async (values) => {
      await saveReply.mutateAsync(values);
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t(reply.title === '' ? 'chats.savedReplies.add' : 'chats.savedReplies.editTitle')}
      confirmLabel={t('common.save')}

      onDismiss={onDismiss}
    >
      <TextField
        name="title"
        label={t('chats.savedReplies.titleLabel')}
        placeholder={t('chats.savedReplies.titlePlaceholder')}
        counterLimit={limits.SavedReplyInput.title.maxLength}
      />
      <TextField
        name="text"
        label={t('chats.savedReplies.textLabel')}
        placeholder={t('chats.savedReplies.textPlaceholder')}
        multiline
      />
    </FormDialog>
  );
}
