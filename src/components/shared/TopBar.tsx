import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface TopBarProps {
  title?: string;
  /** Icon buttons at the trailing end. */
  actions?: ReactNode;
}

/** The header of a stack screen. */
export function TopBar({ title, actions }: TopBarProps) {
  const navigation = useNavigation();
  return (
    <Row gap="md" isSpread style={styles.bar}>
      {navigation.canGoBack() && (
        <IconButton
          icon={ArrowLeft}
          accessibilityLabel="Back"
          onPress={() => navigation.goBack()}
        />
      )}
      {!!title && (
        <AppText role="heading" variant="subheading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      <Row>{actions}</Row>
    </Row>
  );
}

/** The header of a tab screen. */
export function TabTitle({ title, actions }: TopBarProps) {
  return (
    <Row gap="md" style={styles.bar}>
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <Row>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget + spacing.lg,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
});
