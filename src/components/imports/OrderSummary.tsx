import { StyleSheet, View } from 'react-native';

import type { OrderDraft, OrderIssue } from '../../services/api/generated/endpoints.schemas';
import { AppText, Notice } from '../shared';
import { REVIEW_REASON_LABELS } from './orderLabels';

interface OrderSummaryProps {
  draft: OrderDraft;
  issues: readonly OrderIssue[];
  /** A further line under the address. */
  details?: string;
  isMuted?: boolean;
}

/** Who the order is for, where it goes, and what keeps it from becoming a delivery. */
export function OrderSummary({ draft, issues, details, isMuted = false }: OrderSummaryProps) {
  const hasContact = !!(draft.customerName || draft.dropAddress);
  return (
    <>
      {hasContact && (
        <View style={styles.contact}>
          <AppText variant="subheading" numberOfLines={1}>
            {draft.customerName || 'No name'}
          </AppText>
          <AppText isMuted numberOfLines={2}>
            {draft.dropAddress || 'No address'}
          </AppText>
          {!!details && (
            <AppText variant="caption" isMuted>
              {details}
            </AppText>
          )}
        </View>
      )}
      {issues.map(issue => (
        <Notice
          key={issue.message}
          tone={isMuted ? 'neutral' : 'warning'}
          title={REVIEW_REASON_LABELS[issue.reason].title}
          message={issue.message}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  contact: { gap: 2 },
});
