import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, ProgressBar } from '../shared';

const STEP_COUNT = 2;

export function SetupProgress({ step }: { step: number }) {
  const label = `Step ${step} of ${STEP_COUNT}`;
  return (
    <View style={styles.progress}>
      <AppText variant="captionStrong" isMuted>
        {label}
      </AppText>
      <ProgressBar ratio={step / STEP_COUNT} accessibilityLabel={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
