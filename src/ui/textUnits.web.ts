import type * as Phone from './textUnits';

export const fontFamily = 'Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif';

// Browsers apply the person's text size to rem alone. React Native's types know no CSS units.
const rem = (points: number) => `${points / 16}rem` as unknown as number;

export const fontUnits: typeof Phone.fontUnits = (points) => rem(points);
export const withText: typeof Phone.withText = (points) => rem(points);
