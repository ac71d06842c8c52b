import { useForm } from 'react-hook-form';

import { StepHeading } from '../../components/auth/StepHeading';
import { StartingPlanCard } from '../../components/onboarding/StartingPlanCard';
import { SetupProgress } from '../../components/onboarding/SetupProgress';
import { MODE_OPTIONS } from '../../components/settings/modeOptions';
import {
  Button,
  FormError,
  OfflineBanner,
  RadioListField,
  ScrollScreen,
  TopBar,
} from '../../components/shared';
import { useSaveLocationMutation } from '../../hooks/useLocations';
import { useUpdatePartnerMutation } from '../../hooks/usePartner';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useRouteParams } from '../../navigation/hooks';

export function DeliverySetupScreen() {
  const { location } = useRouteParams<'DeliverySetup'>();
  const { partner } = useSession();
  const createLocation = useSaveLocationMutation();
  const updatePartner = useUpdatePartnerMutation({ hasInlineError: true });
  const form = useForm({ defaultValues: { defaultMode: partner.defaultMode } });

  const submitForm = useSubmit(form, async values => {
    // A repeat after a failed second request must not add the location twice.
    if (!createLocation.isSuccess) {
      await createLocation.mutateAsync(location);
    }
    // This reloads the session, which ends onboarding now that there is a location.
    await updatePartner.mutateAsync(values);
  });

  return (
    <ScrollScreen
      gap="lg"
      header={<TopBar title={partner.name} />}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label="Finish setup"
            onPress={submitForm}
            isLoading={form.formState.isSubmitting}
            requiresNetwork
          />
        </>
      }
    >
      <OfflineBanner />
      <SetupProgress step={2} />
      <StepHeading
        title="Who usually delivers?"
        message="You can choose differently for each delivery."
      />
      <RadioListField
        control={form.control}
        name="defaultMode"
        label="Default delivery mode"
        options={MODE_OPTIONS}
      />
      <StartingPlanCard />
    </ScrollScreen>
  );
}
