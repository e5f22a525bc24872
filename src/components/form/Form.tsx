import { FormikProvider, type FormikValues } from 'formik';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useScrollProps } from '@/components/layout/useScrollProps';
import { spacing } from '@/constants/theme';
import type { ApiForm } from '@/lib/form/useApiForm';

import { ErrorViewsContext } from './useErrorView';

/** Room for the screen's footer between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 110;

interface Props<Values extends FormikValues>
  extends PropsWithChildren, Pick<KeyboardAwareScrollViewProps, 'onScroll' | 'contentContainerStyle'> {
  form: ApiForm<Values>;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** A Screen's body for a form: keeps the focused field above the keyboard, and scrolls to the first error. */
export function Form<Values extends FormikValues>({
  form,
  scrollRef,
  children,
  ...scrollViewProps
}: Props<Values>): ReactElement {
  const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const activeScrollRef = scrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  const scrollToFirstError = useEffectEvent(async (): Promise<void> => {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    const offsets = await Promise.all(
      [...errorViews].map(
        (view) => new Promise<number>((resolve) => view.measureLayout(content, (_x, y) => resolve(y))),
      ),
    );
    activeScrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - spacing.xl) });
  });

  useEffect(() => {
    if (!form.isSubmitting) void scrollToFirstError();
  }, [form.isSubmitting, form.submitCount]);

  return (
    <FormikProvider value={form}>
      <ErrorViewsContext value={errorViews}>
        <KeyboardAwareScrollView
          ref={activeScrollRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          {...useScrollProps()}
          {...scrollViewProps}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      </ErrorViewsContext>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
