/** Dates are calendar dates, "YYYY-MM-DD". The picker is open while it is mounted. */
export interface DatePickerProps {
  initialDate: string;
  onPick: (date: string) => void;
  /** Called by a picker that closes itself. The parent must unmount it in response. */
  onClose: () => void;
}
