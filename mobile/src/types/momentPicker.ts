export type MomentPickerProps = {
  /** A day is `YYYY-MM-DD`, and a time `HH:mm`. */
  mode: 'day' | 'time';
  title: string;
  value: string;
  earliest?: string;
  latest?: string;
  onPick: (value: string) => void;
  onClose: () => void;
};
