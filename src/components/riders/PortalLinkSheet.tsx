import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';

import { useCreatePortalLinkMutation } from '../../hooks/useRiders';
import { useSession } from '../../hooks/useSession';
import type { RiderResponse } from '../../services/api/generated/endpoints.schemas';
import { useServices } from '../../services/ServicesProvider';
import { getFirstName } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { Button, CodeBlock, ConfirmSheet, Notice, Sheet } from '../shared';

interface PortalLinkSheetProps {
  rider: RiderResponse;
  onClose: () => void;
}

export function PortalLinkSheet({ rider, onClose }: PortalLinkSheetProps) {
  const { sharing } = useServices();
  const { partner } = useSession();
  const creation = useCreatePortalLinkMutation();
  const firstName = getFirstName(rider.name);

  if (!creation.data) {
    return (
      <ConfirmSheet
        icon={Link}
        title={`Rider link for ${firstName}`}
        message={`${firstName} opens it in the phone’s browser to go on shift, update deliveries and share a live position. No app or password is needed.`}
        confirmLabel={rider.hasPortalLink ? 'Replace link' : 'Create link'}
        isLoading={creation.isPending}
        error={creation.error}
        onConfirm={() => creation.mutate(rider.id)}
        onClose={onClose}
      >
        {rider.hasPortalLink && (
          <Notice
            tone="warning"
            message={`The link that ${firstName} has now will stop working.`}
          />
        )}
      </ConfirmSheet>
    );
  }

  const { url } = creation.data;
  const shareLink = () =>
    sharing
      .shareText(`Hi ${firstName}, here are your deliveries for ${partner.name}: ${url}`)
      .catch(() => showToast('Couldn’t open sharing. Copy the link instead.', 'danger'));

  return (
    <Sheet
      icon={Link}
      tone="success"
      title={`Send this link to ${firstName}`}
      message={`Anyone who has it can act as ${firstName}. You won’t be able to see it again.`}
      onClose={onClose}
      footer={
        <>
          <Button label="Share link" icon={Share2} onPress={() => void shareLink()} />
          <Button label="Done" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <CodeBlock code={url} copyLabel="Copy link" />
    </Sheet>
  );
}
