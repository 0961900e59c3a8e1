import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { fontFamily, fontUnits } from './textUnits';

const lightColors = {
  bg: '#F7F5F0',
  surface: '#FFFFFF',
  sunken: '#EDEAE2',
  text: '#1F2A2C',
  muted: '#536164',
  accent: '#23655F',
  onAccent: '#FFFFFF',
  accentSoft: '#E1EEEA',
  divider: '#E4E1D8',
  outline: '#788587',
  notice: '#7A4E00',
  noticeSoft: '#FCF0D4',
  highlight: '#FCE190',
  onHighlight: '#1F2A2C',
  destructive: '#9C3A2E',
  scrim: '#131A1C80',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  bg: '#131A1C',
  surface: '#1D2629',
  sunken: '#283337',
  text: '#E7ECEA',
  muted: '#A6B4B4',
  accent: '#86C9BE',
  onAccent: '#131A1C',
  accentSoft: '#213B3A',
  divider: '#2F3B3F',
  outline: '#758587',
  notice: '#EFC876',
  noticeSoft: '#3A3019',
  highlight: '#5A4C1E',
  onHighlight: '#FFF3CC',
  destructive: '#F0A398',
  scrim: '#000000A6',
};

const MOOD_FILLS = [
  '#3D3466',
  '#424882',
  '#415E95',
  '#3F75A0',
  '#468EA6',
  '#52A4A7',
  '#6CB9A2',
  '#98CA92',
  '#CFD583',
  '#FCE190',
] as const;

/** The ten scores, lowest first. */
export const MOOD_SCALE = MOOD_FILLS.map((_, index) => index + 1);

/** The same in light and dark, so that a score is always recognised. */
export function moodColors(score: number) {
  return {
    fill: MOOD_FILLS[Math.round(score) - 1] ?? MOOD_FILLS[0],
    text: Math.round(score) <= 4 ? lightColors.surface : darkColors.bg,
  };
}

const font = (size: number, line: number, fontWeight: TextStyle['fontWeight']) => ({
  fontFamily,
  fontSize: fontUnits(size),
  lineHeight: fontUnits(line),
  fontWeight,
});

const type = {
  title: { ...font(28, 34, '700'), letterSpacing: -0.5 },
  figure: { ...font(22, 28, '600'), letterSpacing: -0.3 },
  headline: { ...font(17, 22, '600'), letterSpacing: -0.2 },
  input: font(16, 22, '400'),
  body: font(15, 21, '400'),
  bodyStrong: font(15, 21, '600'),
  label: font(14, 18, '600'),
  control: font(14, 18, '500'),
  caption: font(13, 18, '400'),
  small: font(12, 16, '500'),
  axis: font(11, 14, '500'),
};

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { cell: 8, control: 12, card: 18, pill: 999 };
export const size = {
  target: 48,
  chipDrawn: 40,
  primaryButton: 52,
  padKey: 76,
  screenGutter: 16,
  icon: 20,
  tabIcon: 24,
  iconStroke: 1.75,
  dialogWidth: 480,
  readableWidth: 640,
  wideWidth: 1040,
  wideWindow: 768,
};

export type Space = keyof typeof spacing;
export type TextVariant = keyof typeof type;

const light = { dark: false, colors: lightColors, type, spacing, radii, size };
const dark = { ...light, dark: true, colors: darkColors };

export type Theme = typeof light;

const deviceTheme = () => (Appearance.getColorScheme() === 'dark' ? dark : light);
let current = deviceTheme();
const listeners = new Set<() => void>();

Appearance.addChangeListener(() => {
  current = deviceTheme();
  listeners.forEach((listener) => listener());
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

const currentTheme = () => current;

/** The browser's `useColorScheme` misses a change that comes while its tab is hidden. */
export const useTheme = (): Theme => useSyncExternalStore(subscribe, currentTheme);

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideWindow;
}

/** A style for each value, made once. A browser works an inline style out again at every render. */
export function stylesBy<Value>(build: (value: Value) => TextStyle) {
  const made = new Map<Value, TextStyle>();
  return (value: Value | undefined) => {
    if (value === undefined) return undefined;
    const style = made.get(value) ?? StyleSheet.create({ style: build(value) }).style;
    made.set(value, style);
    return style;
  };
}

export const aligned = stylesBy((alignItems: TextStyle['alignItems']) => ({ alignItems }));
export const spaced = stylesBy((gap: Space) => ({ gap: spacing[gap] }));

/** Returns a hook. Each theme's sheet is built once, when it is first needed. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const sheets = new Map<Theme, T>();
  const sheetFor = (theme: Theme) => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles(): T {
    return sheetFor(useTheme());
  };
}
