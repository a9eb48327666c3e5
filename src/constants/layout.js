import { colors } from './colors.js';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { card: 12, banner: 40, round: 999 };

/** Smallest touch targets, in dp. Learn uses the large one. */
export const target = { normal: 48, large: 56 };

export const cardSurface = {
  backgroundColor: colors.card,
  borderRadius: radius.card,
  boxShadow: `0 2px 6px ${colors.shadow}`,
};

/** The bar that stays in place at the foot of a screen. */
export const barSurface = {
  gap: space.sm,
  paddingHorizontal: space.lg,
  paddingVertical: space.sm,
  backgroundColor: colors.card,
  borderTopWidth: 1,
  borderTopColor: colors.line,
};

export const inputSurface = {
  minHeight: target.normal,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderWidth: 1.5,
  borderColor: colors.outline,
  borderRadius: radius.card,
  backgroundColor: colors.card,
};
