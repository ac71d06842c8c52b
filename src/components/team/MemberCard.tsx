import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import type { MemberResponse, Role } from '../../services/api/generated/endpoints.schemas';
import { colors, spacing, type Tone } from '../../theme';
import { ROLE_LABELS } from '../../utils/accountLabels';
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

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {isInvited ? (
          <IconCircle icon={Mail} tone="warning" size={44} />
        ) : (
          <Avatar name={displayName} tone={ROLE_TONES[member.role]} size={44} />
        )}
        <View style={styles.identity}>
          <View>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {displayName}
            </AppText>
            {!!member.name && (
              <AppText variant="caption" isMuted numberOfLines={1}>
                {member.email}
              </AppText>
            )}
          </View>
          <Row wraps>
            <Chip label={ROLE_LABELS[member.role]} tone={ROLE_TONES[member.role]} />
            {isSelf && <Chip label="You" />}
            {isInvited && <Chip label="Invitation pending" tone="warning" hasDot />}
          </Row>
        </View>
        <ChevronRight size={18} color={colors.textMuted} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, gap: spacing.sm },
});
