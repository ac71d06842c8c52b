/** A modal picker. Mount it to open it, and unmount it in `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  /** IANA time zone in which the date and time are shown and entered. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
