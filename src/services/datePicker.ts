/** Mounted while the user picks a date: a dialog on Android, an inline calendar on iOS. */
export interface DatePickerProps {
  value: Date;
  onSelect(date: Date): void;
  onDismiss(): void;
}
