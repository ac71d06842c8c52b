import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import type { MemberResponse, Role } from '../../services/api/generated/endpoints.schemas';
import { tones, type Tone } from '../../theme';
import { ROLE_LABELS } from '../../utils/accountLabels';
import { joinParts } from '../../utils/text';
import { AppText, Avatar, Card, Chip, IconCircle, Row } from '../shared';

interface MemberCardProps {
  member: MemberResponse;
  onPress: () => void;
}

const ROLE_TONES: Record<Role, Tone> = { owner: 'accent', dispatcher: 'info', viewer: 'neutral' };

export function MemberCard({ member, onPress }: MemberCardProps) {
  const isSelf = useSession().member.id === member.id;
  const isInvited = member.status === 'invited';
  const displayName = member.name || member.email;
  const details = joinParts(
    isSelf && 'You',
    member.name && member.email,
    isInvited && 'Invitation pending',
  );

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {isInvited ? (
          <IconCircle icon={Mail} tone="warning" size={44} />
        ) : (
          <Avatar name={displayName} tone={ROLE_TONES[member.role]} size={44} />
        )}
        <View style={styles.identity}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {displayName}
          </AppText>
          {!!details && (
            <AppText
              variant="caption"
              isMuted
              color={isInvited ? tones.warning.foreground : undefined}
              numberOfLines={1}
            >
              {details}
            </AppText>
          )}
        </View>
        <Chip label={ROLE_LABELS[member.role]} tone={ROLE_TONES[member.role]} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, gap: 2 },
});
