import KeyRound from 'lucide-react-native/icons/key-round';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import { useForm, useWatch } from 'react-hook-form';

import { StepHeading } from '../../components/auth/StepHeading';
import { DeletionBlockerNotice } from '../../components/settings/DeletionBlockerNotice';
import {
  Button,
  FormError,
  ListRow,
  QueryView,
  RowGroup,
  ScrollScreen,
  Skeleton,
  TextField,
  TopBar,
} from '../../components/shared';
import { useDeletePartnerMutation, useDeletionBlockerQuery } from '../../hooks/usePartner';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { hasErrorStatus } from '../../services/api/apiError';
import { radii, sizes } from '../../theme';
import { showToast } from '../../utils/toast';

const MESSAGES = { confirmation_mismatch: 'This isn’t the business’s current name.' };

export function DeleteBusinessScreen() {
  const { partner } = useSession();
  const blockerQuery = useDeletionBlockerQuery();
  const deletion = useDeletePartnerMutation();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const isConfirmed =
    useWatch({ control: form.control, name: 'confirmation' }).trim() === partner.name;

  const submitForm = useSubmit(
    form,
    async ({ confirmation }) => {
      try {
        await deletion.mutateAsync(confirmation);
        showToast('Business deleted');
      } catch (error) {
        if (!hasErrorStatus(error, 409)) {
          throw error;
        }
        await blockerQuery.refetch();
      }
    },
    { messages: MESSAGES },
  );

  return (
    <ScrollScreen
      gap="lg"
      header={<TopBar title="Delete business" />}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            variant="danger"
            label="Delete permanently"
            isDisabled={!isConfirmed || blockerQuery.data !== null}
            isLoading={form.formState.isSubmitting}
            requiresNetwork
            onPress={submitForm}
          />
        </>
      }
    >
      <StepHeading title={`Delete ${partner.name}?`} message="This can’t be undone." />
      <RowGroup>
        <ListRow
          icon={Package}
          tone="danger"
          title="All data is erased"
          subtitle="Deliveries, photos, invoices and the audit log"
        />
        <ListRow
          icon={Users}
          tone="danger"
          title="Everyone is signed out"
          subtitle="Your login and your team’s are deleted"
        />
        <ListRow
          icon={KeyRound}
          tone="danger"
          title="Integrations stop"
          subtitle="API keys, webhooks, rider and tracking links"
        />
      </RowGroup>
      <QueryView
        query={blockerQuery}
        skeleton={<Skeleton height={sizes.control} radius={radii.input} />}
      >
        {blocker =>
          blocker ? (
            <DeletionBlockerNotice code={blocker.code} />
          ) : (
            <TextField
              control={form.control}
              name="confirmation"
              label={`Type “${partner.name}” to confirm`}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
