import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { QueryFallback, type QueryState } from './QueryView';
import { ScrollScreen, type ScreenProps } from './Screen';
import { Skeleton } from './Skeleton';
import { TopBar } from './TopBar';

interface FormFallbackProps extends Pick<ScreenProps, 'backdrop'> {
  title: string;
  query: QueryState<unknown>;
  fieldCount: number;
}

/** Stands in for a FormScreen until the query that the form needs has data. */
export function FormFallback({ title, query, fieldCount, backdrop }: FormFallbackProps) {
  const skeleton = Array.from({ length: fieldCount }, (_, index) => (
    <View key={index} style={styles.field}>
      <Skeleton width={96} height={14} />
      <Skeleton height={sizes.control} radius={radii.input} />
    </View>
  ));
  return (
    <ScrollScreen backdrop={backdrop} header={<TopBar title={title} />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginBottom: spacing.lg },
});
