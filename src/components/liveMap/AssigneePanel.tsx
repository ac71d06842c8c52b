import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/hooks';
import { colors, spacing } from '../../theme';
import { formatReference } from '../../utils/deliveryLabels';
import { callPhone } from '../../utils/links';
import { describePositionAge, type Assignee } from '../../utils/liveMap';
import { joinParts } from '../../utils/text';
import { StatusChip } from '../deliveries/StatusChip';
import { AppText, Avatar, Divider, IconButton, ListRow, Row } from '../shared';

interface AssigneePanelProps {
  assignee: Assignee;
  now: number;
  onClose: () => void;
}

export function AssigneePanel({ assignee, now, onClose }: AssigneePanelProps) {
  const navigation = useAppNavigation();
  const { name, isCourier, phone, deliveries } = assignee;

  return (
    <>
      <Row gap="xs" style={styles.header}>
        <Avatar name={name} />
        <View style={styles.identity}>
          <AppText role="heading" variant="subheading" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" isMuted>
            {joinParts(isCourier ? 'Courier' : 'Rider', describePositionAge(assignee, now))}
          </AppText>
        </View>
        {phone !== null && (
          <IconButton
            icon={Phone}
            variant="plain"
            color={colors.link}
            accessibilityLabel={`Call ${name}`}
            onPress={() => callPhone(phone)}
          />
        )}
        <IconButton icon={X} variant="plain" accessibilityLabel="Close" onPress={onClose} />
      </Row>
      <View>
        {deliveries.map(delivery => (
          <Fragment key={delivery.id}>
            <Divider />
            <ListRow
              title={joinParts(formatReference(delivery.reference), delivery.customerName)}
              subtitle={delivery.dropAddress}
              trailing={<StatusChip status={delivery.status} />}
              onPress={() => navigation.navigate('DeliveryDetail', { deliveryId: delivery.id })}
            />
          </Fragment>
        ))}
        {deliveries.length === 0 && <AppText isMuted>On shift, with no stops.</AppText>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -spacing.sm },
  identity: { flex: 1, marginLeft: spacing.sm },
});
