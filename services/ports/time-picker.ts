/** What the platform's time picker, a component that the entry hands to the app, is given. */
export interface TimePickerProps {
  readonly label: string;
  /** `HH:mm`. */
  readonly value: string;
  /** The value as the owner reads it. */
  readonly text: string;
  readonly uses24Hours: boolean;
  readonly scheme: 'light' | 'dark';
  readonly accent: string;
  readonly fontSize: number;
  readonly onChange: (value: string) => void;
}
