import { type ReactNode, type RefObject, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/feedback/Banner';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useBodyProps } from '@/components/layout/useBodyProps';
import { Button } from '@/components/ui/Button';
import { useBottomInset } from '@/hooks/useBottomInset';

import { SubmitContext } from './SubmitContext';
import { useDiscardGuard } from './useDiscardGuard';
import { type SubmissionOptions, useSubmission } from './useSubmission';

/** Keeps the focused input and its error above the footer, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 130;

interface FormScreenProps<Values extends FieldValues> extends SubmissionOptions<Values> {
  title: string;
  /** A step of a flow, such as sign-in: it has a Back button and does not ask before leaving. */
  isStep?: boolean;
  /** The children scroll by themselves, as a GroupedList does. */
  hasOwnScrolling?: boolean;
  /** While it holds true, the screen closes without asking, as after its record was deleted. */
  canDiscardRef?: RefObject<boolean>;
  headerActions?: ReactNode;
  /** A secondary Button before the submit button. */
  secondaryAction?: ReactNode;
  submitVariant?: 'primary' | 'danger';
  /** True while a skeleton or an error stands in for the fields. */
  isSubmitDisabled?: boolean;
  children: ReactNode;
}

/** A full-screen form with a pinned footer, error display, retry and a guard against losing edits. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>): ReactNode {
  const { title, form, submitLabel, isStep = false, children } = props;
  const { contentStyle } = useBodyProps({});
  const bottomInset = useBottomInset();
  const isSaving = useRef(false);
  const submission = useSubmission({
    form,
    submitLabel,
    onSubmit(values) {
      isSaving.current = true;
      return props.onSubmit(values).finally(() => (isSaving.current = false));
    },
  });
  const noticeMessage = submission.errorMessage ?? submission.validationMessage;
  useDiscardGuard(!isStep && form.formState.isDirty, () => isSaving.current || props.canDiscardRef?.current === true);

  return (
    <Screen header={<Header title={title} isModal={!isStep} actions={props.headerActions} />}>
      <SubmitContext value={submission.submit}>
        {props.hasOwnScrolling ? (
          children
        ) : (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
      </SubmitContext>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <Footer notice={noticeMessage && <Banner tone="danger" message={noticeMessage} />}>
          <SubmitContext value={submission.submit}>{props.secondaryAction}</SubmitContext>
          <Button
            isFlexible
            label={submission.buttonLabel}
            variant={props.submitVariant}
            isDisabled={props.isSubmitDisabled}
            isLoading={submission.isSubmitting}
            onPress={submission.submit}
          />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}
