import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { DeliveryRules } from '../../components/settings/DeliveryRules';
import { MODE_OPTIONS } from '../../components/settings/modeOptions';
import {
  Avatar,
  ConfirmSheet,
  ListRow,
  OfflineBanner,
  RowGroup,
  ScrollScreen,
  SectionTitle,
  TopBar,
} from '../../components/shared';
import { useHasPermission, useSession, useSessionActions } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import { joinParts } from '../../utils/text';
import { formatTimeZone } from '../../utils/timeZones';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const { member, partner } = useSession();
  const { signOut } = useSessionActions();
  const canManageBusiness = useHasPermission('business:manage');
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const defaultMode = MODE_OPTIONS.find(option => option.value === partner.defaultMode);

  return (
    <ScrollScreen header={<TopBar title="Settings" />}>
      <OfflineBanner />
      <RowGroup>
        <ListRow
          leading={<Avatar name={member.name || member.email} />}
          title={member.name || 'Add your name'}
          subtitle={member.email}
          onPress={() => navigation.navigate('ProfileForm')}
        />
        <ListRow
          icon={Lock}
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={Bell}
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
      {canManageBusiness && (
        <>
          <SectionTitle title="Business" />
          <RowGroup>
            <ListRow
              icon={Store}
              title={partner.name}
              subtitle={joinParts(
                defaultMode?.label,
                `${formatTimeZone(partner.timeZone)} time`,
                partner.currency,
              )}
              onPress={() => navigation.navigate('BusinessForm')}
            />
          </RowGroup>
          <SectionTitle title="Delivery rules" />
          <DeliveryRules />
        </>
      )}
      <RowGroup>
        <ListRow
          icon={LogOut}
          tone="neutral"
          title="Sign out"
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        {canManageBusiness && (
          <ListRow
            icon={Trash}
            tone="danger"
            title="Delete business"
            onPress={() => navigation.navigate('DeleteBusiness')}
          />
        )}
      </RowGroup>
      {isConfirmingSignOut && (
        <ConfirmSheet
          icon={LogOut}
          title="Sign out?"
          message={`What this phone has saved from ${partner.name} is removed, and its alerts stop.`}
          confirmLabel="Sign out"
          requiresNetwork={false}
          onConfirm={() => void signOut()}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </ScrollScreen>
  );
}
