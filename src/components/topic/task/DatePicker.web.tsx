import type { CSSProperties, ReactElement } from 'react';

import { colors, radii, sizes, spacing, typography } from '@/constants/tokens';

import type { DatePickerProps } from './datePickerProps';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.control,
  paddingInline: spacing.lg,
  border: `1px solid ${colors.accent}`,
  borderRadius: radii.control,
  outline: 'none',
  background: colors.card,
  color: colors.textPrimary,
  colorScheme: 'dark',
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

/** The browser's date field. `min` rejects the years 0002, 0020 and 0202 that typing 2027 passes through. */
export function DatePicker({ initialDate, onPick }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Due date"
      autoFocus
      required
      min="1000-01-01"
      max="9999-12-31"
      defaultValue={initialDate}
      onChange={({ currentTarget }) => {
        if (currentTarget.validity.valid) onPick(currentTarget.value);
      }}
      style={INPUT_STYLE}
    />
  );
}
