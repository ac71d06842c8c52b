import Trash from 'lucide-react-native/icons/trash';

import { useDeleteLocationMutation } from '../../hooks/useLocations';
import type { LocationResponse } from '../../services/api/generated/endpoints.schemas';
import { showToast } from '../../utils/toast';
import { ConfirmSheet } from '../shared';

interface DeleteLocationSheetProps {
  location: LocationResponse;
  onClose: () => void;
}

const ERROR_MESSAGES = {
  location_in_use: 'This location has active deliveries. Complete or cancel them first.',
};

export function DeleteLocationSheet({ location, onClose }: DeleteLocationSheetProps) {
  const deletion = useDeleteLocationMutation();
  const reportDeletion = () => {
    showToast('Location deleted');
    onClose();
  };

  return (
    <ConfirmSheet
      icon={Trash}
      title={`Delete ${location.label}?`}
      message="It can no longer be used for pickups, in the app or by your shop or POS. Past deliveries keep its name and address."
      confirmLabel="Delete location"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error}
      errorMessages={ERROR_MESSAGES}
      onConfirm={() => deletion.mutate(location.id, { onSuccess: reportDeletion })}
      onClose={onClose}
    />
  );
}
