import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useSession } from '../../hooks/useSession';
import { tones } from '../../theme';
import { formatMoney } from '../../utils/money';
import { AppText, Row } from '../shared';

export function ShortfallLabel({ amount }: { amount: string }) {
  const { partner } = useSession();
  return (
    <Row gap="xs">
      <TriangleAlert size={14} color={tones.danger.foreground} />
      <AppText variant="captionStrong" color={tones.danger.foreground}>
        {formatMoney(amount, partner.currency)} short
      </AppText>
    </Row>
  );
}
