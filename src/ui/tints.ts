import type { ColorName } from './theme';

/** Soft fills, each with the ink that reads on it. */
export const TINTS = {
  accent: { fill: 'accentSoft', ink: 'accent' },
  muted: { fill: 'sunken', ink: 'muted' },
  notice: { fill: 'noticeSoft', ink: 'notice' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type Tint = keyof typeof TINTS;
