import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Form } from '@/components/form/Form';
import { FormError } from '@/components/form/FormError';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { LeaveGuard } from '@/components/overlays/LeaveGuard';
import { spacing } from '@/constants/theme';
import { isBlankDraft, type Draft } from '@/lib/drafts/draft';
import { useOffering } from '@/screens/offerings/queries';
import { updateDraft, useDraft } from '@/stores/draftStore';

import { findUnmetRequirements, listCompleteSteps, STEPS, type Step } from '../requirements';
import { useDraftBinding } from '../useDraftBinding';
import { useOfferingForm } from '../useOfferingForm';
import { BasicsSection } from './BasicsSection';
import { ConflictFooter } from './ConflictFooter';
import { DatesSection } from './DatesSection';
import { EditorFooter } from './EditorFooter';
import { MeetingPointSection } from './MeetingPointSection';
import { PhotosSection } from './PhotosSection';
import { PriceSection } from './PriceSection';
import { StepIndicator } from './StepIndicator';

function getSaveState(draft: Draft): 'blank' | 'local' | 'uploaded' | 'published' | 'paused' {
  if (draft.status !== 'draft') return draft.status === 'published' ? 'published' : 'paused';
  if (isBlankDraft(draft)) return 'blank';
  return draft.hasUnsentChanges ? 'local' : 'uploaded';
}

export function OfferingEditor({ initialDraft, isNew }: { initialDraft: Draft; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const sectionViewsRef = useRef(new Map<Step, View | null>());

  const draft = useDraft(initialDraft.id) ?? initialDraft;
  const { data: offering } = useOffering(draft.id, { enabled: draft.version > 0 && !draft.failure?.isConflict });
  const hasFutureSession = Boolean(offering?.nextSessionStartsAt);
  const { form, busyAction, isClosing, submitAction, closeEditor } = useOfferingForm({
    draft,
    isNew,
    hasFutureSession,
  });
  useDraftBinding(initialDraft, form, offering);

  const isDraft = draft.status === 'draft';
  const existingTitle = isDraft ? t('editor.draftTitle') : t('editor.editTitle');
  const completeSteps = listCompleteSteps({ ...findUnmetRequirements(form.values, hasFutureSession), ...form.errors });
  const sections: Record<Step, ReactNode> = {
    basics: <BasicsSection />,
    photos: <PhotosSection />,
    place: <MeetingPointSection />,
    price: <PriceSection />,
    dates: (
      <DatesSection offering={offering} isBusy={busyAction === 'addDates'} onAdd={() => submitAction('addDates')} />
    ),
  };

  const scrollToStep = (step: Step): void => {
    if (!contentRef.current) return;
    sectionViewsRef.current.get(step)?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  };

  return (
    <Screen
      title={isNew ? t('editor.newTitle') : existingTitle}
      subtitle={t(`editor.subtitle.${getSaveState(draft)}`)}
      footer={
        draft.failure?.isConflict ? (
          <ConflictFooter draft={draft} message={draft.failure.message} onResolved={closeEditor} />
        ) : (
          <EditorFooter isDraft={isDraft} busyAction={busyAction} onSubmit={submitAction} />
        )
      }
    >
      <StepIndicator completeSteps={completeSteps} onSelect={scrollToStep} />
      <Form form={form} scrollRef={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {draft.failure && !draft.failure.isConflict && <Notice tone="danger" message={draft.failure.message} />}
          <FormError />
          {STEPS.map((step) => (
            <View key={step} ref={(view) => void sectionViewsRef.current.set(step, view)} collapsable={false}>
              {sections[step]}
            </View>
          ))}
        </View>
      </Form>
      <LeaveGuard
        hasUnsavedChanges={!isDraft && draft.hasUnsentChanges && !isClosing}
        onDiscard={() => updateDraft(draft.id, { hasUnsentChanges: false })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
