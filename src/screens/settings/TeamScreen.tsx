import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { Button, Notice, QueryList, Screen, TopBar } from '../../components/shared';
import { MemberCard } from '../../components/team/MemberCard';
import {
  ChangeRoleSheet,
  MemberMenuSheet,
  RemoveMemberSheet,
  type MemberSheetKind,
} from '../../components/team/memberSheets';
import { useMembersQuery } from '../../hooks/useMembers';
import { useAppNavigation } from '../../navigation/hooks';
import type { MemberResponse } from '../../services/api/generated/endpoints.schemas';

const SHEETS = { menu: MemberMenuSheet, role: ChangeRoleSheet, remove: RemoveMemberSheet };

export function TeamScreen() {
  const navigation = useAppNavigation();
  const query = useMembersQuery();
  const [sheet, setSheet] = useState<{ kind: MemberSheetKind; member: MemberResponse } | null>(
    null,
  );
  const OpenSheet = sheet && SHEETS[sheet.kind];

  return (
    <Screen
      header={<TopBar title="Team" />}
      footer={
        <Button
          label="Invite member"
          icon={UserPlus}
          requiresNetwork
          onPress={() => navigation.navigate('InviteMember')}
        />
      }
    >
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={member => member.id}
        renderItem={({ item: member }) => (
          <MemberCard member={member} onPress={() => setSheet({ kind: 'menu', member })} />
        )}
        header={
          query.data?.length === 1 && (
            <Notice message="It’s just you so far. Invite dispatchers to run deliveries, or viewers to follow them." />
          )
        }
        // The list always holds the owner who reads it.
        emptyState={null}
      />
      {OpenSheet && (
        <OpenSheet
          member={sheet.member}
          onOpenSheet={kind => setSheet({ ...sheet, kind })}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
