/** The mark, one dot that branches into three, in a 48 × 48 view box. */
export const LOGO = {
  size: 48,
  strokeWidth: 3.4,
  branchPath: 'M10 24H40M13 24C24 24 22 9.5 35 9.5M13 24C24 24 22 38.5 35 38.5',
  dots: [
    { cx: 10, cy: 24, r: 7 },
    { cx: 36, cy: 9.5, r: 4.4 },
    { cx: 41, cy: 24, r: 4.4 },
    { cx: 36, cy: 38.5, r: 4.4 },
  ],
} as const;
