import Gauge from 'lucide-react-native/icons/gauge';

import { useHasPermission } from '../../hooks/useSession';
import { useUpgradePromptStore } from '../../store/upgradePrompt.store';
import { Button, Sheet } from '../shared';

/** Opens whenever a mutation is refused with 402. */
export function UpgradePrompt() {
  const { limitError, closePrompt } = useUpgradePromptStore();
  const canManageBilling = useHasPermission('billing:manage');
  if (!limitError) {
    return null;
  }
  return (
    <Sheet
      icon={Gauge}
      tone="warning"
      title="You’ve reached your plan’s limit"
      message={
        canManageBilling ? 'Upgrade your plan to keep going.' : 'Ask the owner to upgrade the plan.'
      }
      onClose={closePrompt}
      footer={<Button label="Got it" variant="secondary" onPress={closePrompt} />}
    />
  );
}
