import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import type { FormControl } from './fields/field.types';
import { FormError } from './fields/FormError';
import { OfflineBanner } from './OfflineBanner';
import { ScrollScreen, type ScreenProps } from './Screen';
import { TopBar } from './TopBar';

interface FormScreenProps<Values extends FieldValues, Output> extends Pick<
  ScreenProps,
  'backdrop'
> {
  title: string;
  control: FormControl<Values, Output>;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
  actions?: ReactNode;
  /** Shown above the submit button, such as a fee. */
  summary?: ReactNode;
}

/** A form with a fixed submit button. It asks before discarding edits, except during the submit. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  control,
  submitLabel,
  onSubmit,
  children,
  actions,
  summary,
  backdrop,
}: FormScreenProps<Values, Output>) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSubmitting) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return (
    <ScrollScreen
      gap="lg"
      backdrop={backdrop}
      header={<TopBar title={title} actions={actions} />}
      footer={
        <>
          <FormError control={control} />
          {summary}
          <Button label={submitLabel} onPress={onSubmit} isLoading={isSubmitting} requiresNetwork />
        </>
      }
    >
      <OfflineBanner />
      {children}
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          requiresNetwork={false}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </ScrollScreen>
  );
}
