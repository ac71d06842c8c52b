import BookOpen from 'lucide-react-native/icons/book-open';
import { View } from 'react-native';

import { useIntegrationGuidesQuery } from '../../hooks/useIntegrationGuides';
import { useTimeZone } from '../../hooks/useSession';
import type { ApiRequestResponse } from '../../services/api/generated/endpoints.schemas';
import { openLink } from '../../utils/links';
import { formatCount } from '../../utils/text';
import { formatDateTime } from '../../utils/time';
import { Button, Chip, CodeBlock, DetailRow, FieldFrame, Sheet } from '../shared';
import { formatKeyPrefix, getRequestChip } from './developerLabels';

interface ApiRequestSheetProps {
  request: ApiRequestResponse;
  onClose: () => void;
}

export function ApiRequestSheet({ request, onClose }: ApiRequestSheetProps) {
  const timeZone = useTimeZone();
  const referenceUrl = useIntegrationGuidesQuery().data?.referenceUrl;
  const { errorCode } = request;

  return (
    <Sheet
      title="API request"
      message={formatDateTime(request.at, timeZone)}
      onClose={onClose}
      footer={
        !!errorCode &&
        !!referenceUrl && (
          <Button
            label="Look up this error"
            icon={BookOpen}
            variant="secondary"
            onPress={() => openLink(`${referenceUrl}#error-${errorCode}`)}
          />
        )
      }
    >
      <CodeBlock code={`${request.method} ${request.path}`} />
      <View>
        <DetailRow label="Status" value={<Chip {...getRequestChip(request)} />} />
        {!!errorCode && <DetailRow label="Error code" value={errorCode} />}
        <DetailRow label="Duration" value={`${formatCount(request.durationMs)} ms`} />
        <DetailRow
          label="Key"
          value={`${request.keyName}\n${formatKeyPrefix(request.keyEnv, request.keyPrefix)}`}
        />
      </View>
      <FieldFrame label="Request id">
        <CodeBlock code={request.requestId} copyLabel="Copy request id" />
      </FieldFrame>
    </Sheet>
  );
}
