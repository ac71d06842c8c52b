import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps) {
  return (
    <Row isSpread style={styles.row}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  title: { flexShrink: 1 },
});
