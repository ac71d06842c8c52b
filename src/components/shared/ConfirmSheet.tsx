import { getErrorMessage, type ErrorMessages } from '../../utils/errorMessages';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'isDismissible'> {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  requiresNetwork?: boolean;
  /** The failure of the confirmed action, shown above the buttons. */
  error?: unknown;
  errorMessages?: ErrorMessages;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  requiresNetwork = true,
  error,
  errorMessages,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet
      tone={isDestructive ? 'danger' : 'accent'}
      {...sheetProps}
      isDismissible={!isLoading}
      footer={
        <>
          {!!error && <Notice tone="danger" message={getErrorMessage(error, errorMessages)} />}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            requiresNetwork={requiresNetwork}
          />
          <Button
            label={cancelLabel}
            variant="neutral"
            onPress={sheetProps.onClose}
            isDisabled={isLoading}
          />
        </>
      }
    />
  );
}
