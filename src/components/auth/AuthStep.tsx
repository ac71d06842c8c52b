import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import {
  Button,
  FormError,
  OfflineBanner,
  ScrollScreen,
  TopBar,
  type FormControl,
} from '../shared';
import { BrandBackdrop } from './BrandBackdrop';
import { StepHeading } from './StepHeading';

interface AuthStepProps<Values extends FieldValues, Output> {
  icon: LucideIcon;
  title: string;
  message: string;
  control: FormControl<Values, Output>;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** A short form of the signed-out stack, which Back leaves without a prompt. */
export function AuthStep<Values extends FieldValues, Output>({
  control,
  submitLabel,
  onSubmit,
  children,
  ...headingProps
}: AuthStepProps<Values, Output>) {
  const { isSubmitting } = useFormState({ control });
  return (
    <ScrollScreen
      gap="lg"
      backdrop={<BrandBackdrop />}
      header={<TopBar />}
      footer={
        <>
          <FormError control={control} />
          <Button label={submitLabel} onPress={onSubmit} isLoading={isSubmitting} requiresNetwork />
        </>
      }
    >
      <OfflineBanner />
      <StepHeading {...headingProps} />
      {children}
    </ScrollScreen>
  );
}
