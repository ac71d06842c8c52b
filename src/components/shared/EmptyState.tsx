import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText } from './AppText';
import { IconCircle } from './Avatar';
import { Button } from './Button';

const COMPACT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons of the next action. */
  children?: ReactNode;
}

interface NoResultsStateProps {
  onClear: () => void;
  message?: string;
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 64 : 104} />
      <View style={styles.block}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText isMuted align="center">
          {message}
        </AppText>
      </View>
      {!!children && <View style={styles.block}>{children}</View>}
    </View>
  );
}

export function NoResultsState({
  onClear,
  message = 'Nothing matches your search or filters.',
}: NoResultsStateProps) {
  return (
    <EmptyState icon={SearchX} tone="neutral" title="No results" message={message}>
      <Button label="Clear filters" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title="Couldn’t load this"
      message={getErrorMessage(error)}
    >
      <Button label="Retry" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.lg,
  },
  compactContainer: { gap: spacing.md, paddingVertical: spacing.md },
  block: { width: '100%', maxWidth: 300, gap: spacing.sm },
});
