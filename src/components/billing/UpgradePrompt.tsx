import Gauge from 'lucide-react-native/icons/gauge';

import { useHasPermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import { useUpgradePromptStore } from '../../store/upgradePrompt.store';
import { Button, Sheet } from '../shared';

interface LimitWording {
  title: string;
  cause: string;
  /** What an owner can do instead of upgrading. */
  alternative?: string;
}

const WORDING_BY_CODE: Record<string, LimitWording> = {
  delivery_limit_reached: {
    title: 'Monthly delivery limit reached',
    cause: 'This month’s deliveries are used up. Active deliveries carry on.',
  },
  api_key_limit_reached: {
    title: 'API key limit reached',
    cause: 'Every key on your plan is in use.',
    alternative: 'revoke a key you no longer need',
  },
  webhook_limit_reached: {
    title: 'Webhook limit reached',
    cause: 'Every webhook endpoint on your plan is in use.',
    alternative: 'delete one you no longer need',
  },
};
const DEFAULT_WORDING: LimitWording = {
  title: 'Plan limit reached',
  cause: 'This is more than your plan includes.',
};

/** Opens whenever a mutation is refused with 402. */
export function UpgradePrompt() {
  const navigation = useAppNavigation();
  const { limitError, closePrompt } = useUpgradePromptStore();
  const canManageBilling = useHasPermission('billing:manage');
  if (!limitError) {
    return null;
  }

  const { title, cause, alternative } = WORDING_BY_CODE[limitError.code] ?? DEFAULT_WORDING;
  const ownerStep = alternative ? `Upgrade, or ${alternative}.` : 'Upgrade to keep going.';
  const openPlans = () => {
    closePrompt();
    navigation.navigate('Plans');
  };

  return (
    <Sheet
      icon={Gauge}
      tone="warning"
      title={title}
      message={`${cause} ${canManageBilling ? ownerStep : 'Ask the owner to upgrade the plan.'}`}
      onClose={closePrompt}
      footer={
        canManageBilling ? (
          <>
            <Button label="Upgrade plan" onPress={openPlans} />
            <Button label="Not now" variant="neutral" onPress={closePrompt} />
          </>
        ) : (
          <Button label="Got it" variant="secondary" onPress={closePrompt} />
        )
      }
    />
  );
}
