export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  /** Called by a picker that is a dialog of its own, once it has closed. */
  onDismiss: () => void;
}
