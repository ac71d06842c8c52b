import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { InvoiceList } from '../../components/billing/InvoiceList';
import { PaymentRows } from '../../components/billing/PaymentRows';
import { SubscriptionCard } from '../../components/billing/SubscriptionCard';
import { SubscriptionNotice } from '../../components/billing/SubscriptionNotice';
import { QueryView, ScrollScreen, SectionTitle, Skeleton, TopBar } from '../../components/shared';
import { billingKeys, useSubscriptionQuery } from '../../hooks/useBilling';
import { useAppNavigation } from '../../navigation/hooks';
import { radii, spacing } from '../../theme';

export function BillingScreen() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const query = useSubscriptionQuery();

  return (
    <ScrollScreen
      header={<TopBar title="Billing" />}
      onRefresh={() => queryClient.refetchQueries({ queryKey: billingKeys.all })}
    >
      <QueryView
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            {[304, 68, 190].map(height => (
              <Skeleton key={height} height={height} radius={radii.card} />
            ))}
          </View>
        }
      >
        {subscription => (
          <>
            <SubscriptionNotice subscription={subscription} />
            <SubscriptionCard
              subscription={subscription}
              onChangePlan={() => navigation.navigate('Plans')}
            />
            <PaymentRows subscription={subscription} />
            <SectionTitle title="Invoices" />
            <InvoiceList />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
