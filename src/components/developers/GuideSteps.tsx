import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../../theme';
import { AppText, Card } from '../shared';

interface GuideStepsProps {
  steps: readonly string[];
}

export function GuideSteps({ steps }: GuideStepsProps) {
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.number}>
            <AppText variant="captionStrong" color={tones.accent.foreground}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 26,
    minHeight: 26,
    borderRadius: radii.round,
    backgroundColor: tones.accent.background,
  },
  text: { flex: 1, paddingTop: 3 },
});
