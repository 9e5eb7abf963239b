export interface PdfProps {
  uri: string;
  onError(error: unknown): void;
}

/** Shown while mounted. Values are `YYYY-MM-DD` or `HH:mm`, so no time zone can shift them. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  min?: string;
  max?: string;
  onPick(value: string): void;
  onCancel(): void;
}
