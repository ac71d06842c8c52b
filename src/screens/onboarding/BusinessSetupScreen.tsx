import { StepHeading } from '../../components/auth/StepHeading';
import { LocationFields } from '../../components/locations/LocationFields';
import { useLocationForm } from '../../components/locations/useLocationForm';
import { SetupProgress } from '../../components/onboarding/SetupProgress';
import { Button, OfflineBanner, ScrollScreen, TopBar } from '../../components/shared';
import { useSession, useSessionActions } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';

export function BusinessSetupScreen() {
  const navigation = useAppNavigation();
  const { partner } = useSession();
  const { signOut } = useSessionActions();
  const form = useLocationForm();
  const submitForm = form.handleSubmit(location =>
    navigation.navigate('DeliverySetup', { location }),
  );

  return (
    <ScrollScreen
      gap="lg"
      header={
        <TopBar
          title={partner.name}
          actions={
            <Button variant="text" size="small" label="Sign out" onPress={() => void signOut()} />
          }
        />
      }
      footer={<Button label="Continue" onPress={() => void submitForm()} />}
    >
      <OfflineBanner />
      <SetupProgress step={1} />
      <StepHeading
        title="Where are orders picked up?"
        message="Add your first pickup location. You can add more later."
      />
      <LocationFields form={form} />
    </ScrollScreen>
  );
}
