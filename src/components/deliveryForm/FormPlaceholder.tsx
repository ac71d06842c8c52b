import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { QueryFallback, ScrollScreen, Skeleton, TopBar } from '../shared';
import type { QueryState } from '../shared/QueryView';

const FIELD_COUNT = 4;

/** The screen in place of a form that cannot be shown. */
export function FormPlaceholder({ title, children }: { title: string; children: ReactNode }) {
  return <ScrollScreen header={<TopBar title={title} />}>{children}</ScrollScreen>;
}

/** The loading, error or offline state of a query that the form needs. */
export function FormFallback({ title, query }: { title: string; query: QueryState<unknown> }) {
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton height={130} radius={radii.card} />
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width={110} height={12} />
          <Skeleton height={sizes.control} radius={radii.input} />
        </View>
      ))}
    </View>
  );
  return (
    <FormPlaceholder title={title}>
      <QueryFallback query={query} skeleton={skeleton} />
    </FormPlaceholder>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  field: { gap: spacing.sm },
});
