export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { tile: 12, input: 14, button: 16, card: 18, sheet: 28, round: 999 } as const;

export const sizes = {
  tile: 40,
  touchTarget: 44,
  input: 50,
  button: 52,
  floatingButton: 56,
  cardPadding: 14,
} as const;

/** Centers content at a readable width on a tablet. */
export const readableWidth = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
