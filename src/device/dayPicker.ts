/** A picker is open for as long as it is mounted. Days are `YYYY-MM-DD`. */
export interface DayPickerProps {
  label: string;
  day: string;
  earliest: string;
  onPick: (day: string) => void;
  onClose: () => void;
}
