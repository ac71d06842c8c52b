import Bike from 'lucide-react-native/icons/bike';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useUpdatePartnerMutation } from '../../hooks/usePartner';
import { useSession } from '../../hooks/useSession';
import { formatQuantity } from '../../utils/text';
import { ListRow, OptionSheet, RowGroup, SwitchRow, type ListRowProps } from '../shared';

interface RuleSwitchProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  setting: 'autoAssignRiders' | 'requiresDeliveryPin';
}

const HANDOFF_OFF = 'off';
const HANDOFF_OPTIONS = [
  { value: HANDOFF_OFF, label: 'Off' },
  ...[2, 5, 10, 15, 20, 30].map(minutes => ({
    value: String(minutes),
    label: `After ${minutes} minutes`,
  })),
];

function RuleSwitch({ setting, ...rowProps }: RuleSwitchProps) {
  const { partner } = useSession();
  const update = useUpdatePartnerMutation();
  return (
    <SwitchRow
      {...rowProps}
      value={update.isPending ? !!update.variables[setting] : partner[setting]}
      onChange={value => update.mutate({ [setting]: value })}
      isDisabled={!useIsOnline()}
    />
  );
}

function HandoffRow() {
  const { partner } = useSession();
  const update = useUpdatePartnerMutation();
  const [isOpen, setIsOpen] = useState(false);
  const { autoHandoffMinutes } = update.isPending ? update.variables : partner;

  return (
    <>
      <ListRow
        icon={Timer}
        title="Automatic handoff"
        subtitle={
          autoHandoffMinutes
            ? `After ${formatQuantity(autoHandoffMinutes, 'minute')} without a rider`
            : 'Off'
        }
        isDisabled={!useIsOnline()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Automatic handoff"
          message="A hybrid delivery that still has no rider goes to a platform courier, at the platform fee."
          options={HANDOFF_OPTIONS}
          value={String(autoHandoffMinutes ?? HANDOFF_OFF)}
          onChange={value =>
            update.mutate({ autoHandoffMinutes: value === HANDOFF_OFF ? null : Number(value) })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DeliveryRules() {
  return (
    <RowGroup>
      <RuleSwitch
        setting="autoAssignRiders"
        icon={Bike}
        title="Assign riders automatically"
        subtitle="To the best rider who is on shift and has fewer than 3 stops."
      />
      <HandoffRow />
      <RuleSwitch
        setting="requiresDeliveryPin"
        icon={ShieldCheck}
        title="Require a delivery PIN"
        subtitle="New deliveries need a PIN from the customer’s tracking page."
      />
    </RowGroup>
  );
}
