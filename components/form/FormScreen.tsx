import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { colors } from '@/constants/colors';
import { hasErrors } from '@/domain/forms/formResult';
import type { Form } from '@/hooks/useForm';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { useConfirm } from '../overlay/useConfirm';
import { StackHeader } from '../screen/Headers';
import { Screen } from '../screen/Screen';

interface Props<Values> {
  title: string;
  form: Form<Values>;
  headerAction?: ReactNode;
  children: ReactNode;
}

export function SubmitButton<Values>({ form, label }: { form: Form<Values>; label: string }) {
  function submitForm() {
    Keyboard.dismiss();
    form.submitForm();
  }

  return (
    <>
      {hasErrors(form.errors) && (
        <AppText variant="caption" color={colors.danger} isCentered>
          Check the fields marked above.
        </AppText>
      )}
      <Button label={label} onPress={submitForm} />
    </>
  );
}

/** A modal form. Close, Android back and the iOS dismiss gesture all ask before discarding changes. */
export function FormScreen<Values>({ title, form, headerAction, children }: Props<Values>) {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();

  usePreventRemove(form.isChanged, async ({ data: { action } }) => {
    const canClose =
      form.isFinished() ||
      (await askConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(action);
  });

  return (
    <Screen
      presentation="modal"
      header={
        <StackHeader title={title} isModal>
          {headerAction}
        </StackHeader>
      }
      footer={<SubmitButton form={form} label="Save" />}
    >
      {children}
    </Screen>
  );
}
