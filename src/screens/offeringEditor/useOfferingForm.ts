import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Draft, OfferingValues } from '@/lib/drafts/draft';
import { useApiForm, type ApiForm } from '@/lib/form/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { showSnackbar } from '@/stores/snackbarStore';

import { offeringSchema } from './formSchema';
import { mapFieldError } from './requirements';
import { findBlockingRequirements, submitOffering, type SubmitAction, type SubmitResult } from './submitOffering';
import { useUploadContext } from './upload/useDraftQueue';

/** The previous screen, or a tab of the offerings list. */
export type EditorDestination = 'back' | 'draft' | 'published';

interface Options {
  draft: Draft;
  isNew: boolean;
  hasFutureSession: boolean;
}

interface OfferingForm {
  form: ApiForm<OfferingValues>;
  /** The action that is being submitted. */
  busyAction: SubmitAction | null;
  /** True from when the editor is about to close. */
  isClosing: boolean;
  submitAction(action: SubmitAction): void;
  closeEditor(destination: EditorDestination): void;
}

/** The editor's one form, which each button submits under its own requirements. */
export function useOfferingForm({ draft, isNew, hasFutureSession }: Options): OfferingForm {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'OfferingEditor'>['navigation']>();
  const context = useUploadContext();
  const [initialValues] = useState(draft.values);
  // A new object for each press, so that pressing the same button again submits again.
  const [request, setRequest] = useState<{ action: SubmitAction } | null>(null);
  const [destination, setDestination] = useState<EditorDestination | null>(null);
  const action = request?.action ?? 'saveDraft';

  const showResult = (result: SubmitResult): void => {
    if (result === 'conflict') return;
    if (action === 'addDates') {
      if (navigation.isFocused()) navigation.navigate('SessionEditor', { offeringId: draft.id });
      return;
    }
    showSnackbar(t(`editor.result.${result}`));
    if (result === 'published') setDestination('published');
    else setDestination(isNew && result !== 'blank' ? 'draft' : 'back');
  };

  const form = useApiForm<OfferingValues>({
    initialValues,
    validationSchema: offeringSchema,
    validate: (values) =>
      findBlockingRequirements(action, values, { isDraft: draft.status === 'draft', hasFutureSession }),
    mapFieldError,
    onSubmit: async (values) => showResult(await submitOffering(action, draft.id, values, context)),
  });

  // Both wait for a render: validation must see the new action, and the leave guard must be off.
  const submitForm = useEffectEvent(() => void form.submitForm());
  useEffect(() => {
    if (request) submitForm();
  }, [request]);
  useEffect(() => {
    if (destination === 'back') navigation.goBack();
    else if (destination) navigation.popTo('Tabs', { screen: 'Offerings', params: { status: destination } });
  }, [destination, navigation]);

  return {
    form,
    busyAction: form.isSubmitting ? action : null,
    isClosing: destination !== null,
    submitAction: (nextAction) => {
      if (form.isSubmitting || destination) return;
      Keyboard.dismiss();
      setRequest({ action: nextAction });
    },
    closeEditor: setDestination,
  };
}
