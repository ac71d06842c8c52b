import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Avatar,
  Card,
  Chip,
  ListRow,
  OfflineBanner,
  Row,
  RowGroup,
  ScrollScreen,
  TabTitle,
} from '../../components/shared';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type { Permission } from '../../services/session.types';
import { spacing } from '../../theme';
import { ROLE_LABELS } from '../../utils/accountLabels';

interface MoreEntry {
  route: 'Locations' | 'Cash' | 'Billing' | 'AuditLog' | 'Team' | 'Settings';
  permission: Permission;
  title: string;
  subtitle: string;
  icon: LucideIcon;
}

const ENTRIES: readonly MoreEntry[] = [
  {
    route: 'Locations',
    permission: 'fleet:read',
    title: 'Locations',
    subtitle: 'Where orders are picked up',
    icon: Store,
  },
  {
    route: 'Cash',
    permission: 'cash:manage',
    title: 'Cash',
    subtitle: 'What riders collected and handed in',
    icon: Banknote,
  },
  {
    route: 'Billing',
    permission: 'billing:manage',
    title: 'Billing',
    subtitle: 'Plan, usage and invoices',
    icon: CreditCard,
  },
  {
    route: 'AuditLog',
    permission: 'audit:read',
    title: 'Audit log',
    subtitle: 'Who did what, and when',
    icon: ScrollText,
  },
  {
    route: 'Team',
    permission: 'team:manage',
    title: 'Team',
    subtitle: 'Members, roles and invitations',
    icon: Users,
  },
  {
    route: 'Settings',
    permission: 'account:use',
    title: 'Settings',
    subtitle: 'Profile, preferences and sign-out',
    icon: Settings,
  },
];

export function MoreScreen() {
  const navigation = useAppNavigation();
  const { member, partner, permissions } = useSession();

  return (
    <ScrollScreen header={<TabTitle title="More" />}>
      <OfflineBanner />
      <Card>
        <Row gap="md">
          <Avatar name={partner.name} size={52} />
          <View style={styles.identity}>
            <AppText variant="subheading" numberOfLines={2}>
              {partner.name}
            </AppText>
            <Row wraps>
              <AppText isMuted numberOfLines={1} style={styles.memberName}>
                {member.name || member.email}
              </AppText>
              <Chip label={ROLE_LABELS[member.role]} />
            </Row>
          </View>
        </Row>
      </Card>
      <RowGroup>
        {ENTRIES.filter(entry => permissions.includes(entry.permission)).map(entry => (
          <ListRow
            key={entry.route}
            title={entry.title}
            subtitle={entry.subtitle}
            icon={entry.icon}
            onPress={() => navigation.navigate(entry.route)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, gap: spacing.xs },
  memberName: { flexShrink: 1 },
});
