import { PixelRatio } from 'react-native';

export const fontFamily: string = 'Inter';

/** A font size or line height. Phones apply the person's text size to these themselves. */
export const fontUnits = (points: number): number => points;

/** A width or height that grows with the person's text size. */
export const withText = (points: number): number => points * PixelRatio.getFontScale();
