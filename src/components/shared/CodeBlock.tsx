import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCopy } from '../../hooks/useCopy';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface CodeBlockProps {
  code: string;
  /** Accessibility label of the copy button, such as "Copy request". Omit it for no button. */
  copyLabel?: string;
}

/** A single line wraps, so that all of a secret is visible. Several lines scroll sideways. */
export function CodeBlock({ code, copyLabel }: CodeBlockProps) {
  const { copyText, isCopied } = useCopy();
  const text = (
    <AppText selectable variant="code" color={colors.textInverse} style={styles.code}>
      {code}
    </AppText>
  );

  return (
    <View style={styles.block}>
      <View style={styles.body}>
        {code.includes('\n') ? (
          <ScrollView horizontal tabIndex={0}>
            {text}
          </ScrollView>
        ) : (
          text
        )}
      </View>
      {!!copyLabel && (
        <View style={styles.action}>
          <IconButton
            icon={isCopied ? Check : Copy}
            accessibilityLabel={copyLabel}
            variant="plain"
            color={colors.textInverse}
            onPress={() => copyText(code)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceInverse,
    overflow: 'hidden',
  },
  body: { flex: 1 },
  code: { padding: spacing.lg },
  action: { paddingTop: spacing.xs, paddingRight: spacing.xs },
});
