import type { ColorName, Theme } from './theme';

interface Look {
  ink: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

const LOOKS = {
  primary: { ink: 'onAccent', fill: 'accent' },
  outline: { ink: 'text', edge: 'outline' },
  soft: { ink: 'accent', fill: 'accentSoft' },
  text: { ink: 'accent' },
  destructive: { ink: 'destructive', edge: 'destructive' },
} satisfies Record<string, Look>;

export type ButtonVariant = keyof typeof LOOKS;

export function buttonLook(variant: ButtonVariant, { colors, radii }: Theme) {
  const { ink, fill, edge }: Look = LOOKS[variant];
  const shape = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: edge ? colors[edge] : 'transparent',
    backgroundColor: fill && colors[fill],
  } as const;
  return { ink, shape };
}
