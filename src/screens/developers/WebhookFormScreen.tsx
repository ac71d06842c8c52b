import { WebhookForm } from '../../components/developers/WebhookForm';
import { FormFallback } from '../../components/shared';
import { useWebhookQuery } from '../../hooks/useWebhooks';
import { useRouteParams } from '../../navigation/hooks';

function EditWebhookForm({ endpointId }: { endpointId: string }) {
  const query = useWebhookQuery(endpointId);
  return query.data ? (
    <WebhookForm endpoint={query.data} />
  ) : (
    <FormFallback title="Edit endpoint" query={query} fieldCount={3} />
  );
}

export function WebhookFormScreen() {
  const endpointId = useRouteParams<'WebhookForm'>()?.endpointId;
  return endpointId ? <EditWebhookForm endpointId={endpointId} /> : <WebhookForm />;
}
