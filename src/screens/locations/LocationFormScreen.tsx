import { LocationFields } from '../../components/locations/LocationFields';
import { useLocationForm } from '../../components/locations/useLocationForm';
import { FormScreen } from '../../components/shared';
import { useSaveLocationMutation } from '../../hooks/useLocations';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { showToast } from '../../utils/toast';

export function LocationFormScreen() {
  const navigation = useAppNavigation();
  const location = useRouteParams<'LocationForm'>()?.location;
  const saveLocation = useSaveLocationMutation(location?.id);
  const form = useLocationForm(location);
  const submitForm = useSubmit(form, async values => {
    await saveLocation.mutateAsync(values);
    showToast(location ? 'Location saved' : 'Location added');
    navigation.goBack();
  });

  return (
    <FormScreen
      title={location ? 'Edit location' : 'New location'}
      control={form.control}
      submitLabel="Save location"
      onSubmit={submitForm}
    >
      <LocationFields form={form} />
    </FormScreen>
  );
}
