import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

interface FilterSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  applyLabel: string;
  isApplyDisabled: boolean;
  onApply: () => void;
  onReset: () => void;
}

export function FilterSheet({
  applyLabel,
  isApplyDisabled,
  onApply,
  onReset,
  ...sheetProps
}: FilterSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Row>
          <Button label="Reset" variant="neutral" onPress={onReset} style={styles.reset} />
          <Button
            label={applyLabel}
            isDisabled={isApplyDisabled}
            onPress={onApply}
            style={styles.apply}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  reset: { flex: 1 },
  apply: { flex: 2 },
});
