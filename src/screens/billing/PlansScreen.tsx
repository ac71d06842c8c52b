import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanCard } from '../../components/billing/PlanCard';
import { PlanChangeSheet } from '../../components/billing/PlanChangeSheet';
import { SubscriptionNotice } from '../../components/billing/SubscriptionNotice';
import { AppText, QueryView, ScrollScreen, Skeleton, TopBar } from '../../components/shared';
import { usePlansQuery, useSubscriptionQuery } from '../../hooks/useBilling';
import { useAppNavigation } from '../../navigation/hooks';
import type { PlanOption } from '../../services/api/generated/endpoints.schemas';
import { radii, spacing } from '../../theme';

const SKELETON_CARD_COUNT = 4;

export function PlansScreen() {
  const navigation = useAppNavigation();
  const subscriptionQuery = useSubscriptionQuery();
  const plansQuery = usePlansQuery();
  const [chosenPlan, setChosenPlan] = useState<PlanOption | null>(null);

  const query = {
    data: plansQuery.data &&
      subscriptionQuery.data && { plans: plansQuery.data, subscription: subscriptionQuery.data },
    error: plansQuery.error ?? subscriptionQuery.error,
    dataUpdatedAt: plansQuery.dataUpdatedAt,
    refetch: () => Promise.all([plansQuery.refetch(), subscriptionQuery.refetch()]),
  };

  return (
    <ScrollScreen header={<TopBar title="Plans" />} onRefresh={query.refetch}>
      <QueryView
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            {[...Array(SKELETON_CARD_COUNT).keys()].map(index => (
              <Skeleton key={index} height={160} radius={radii.card} />
            ))}
          </View>
        }
      >
        {({ plans, subscription }) => (
          <>
            <SubscriptionNotice subscription={subscription} />
            {plans.map(plan => (
              <PlanCard
                key={plan.id}
                plan={plan}
                subscription={subscription}
                isSuggested={plan === plans.find(option => option.change === 'upgrade')}
                onChoose={() => setChosenPlan(plan)}
              />
            ))}
            <AppText variant="caption" isMuted align="center">
              Every plan has all features. Platform courier fees are billed per delivery.
            </AppText>
            {chosenPlan && (
              <PlanChangeSheet
                plan={chosenPlan}
                subscription={subscription}
                onClose={() => setChosenPlan(null)}
                onChanged={() => {
                  setChosenPlan(null);
                  navigation.goBack();
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
