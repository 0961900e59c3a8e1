interface Swatch {
  fill: string;
  text: string;
}

/** All that differs between the screen's graph and the printed one. */
export interface GraphLook {
  /** Paper names its rows in a margin and prints each score. A screen has colour and no room. */
  medium: 'screen' | 'paper';
  fontFamily: string;
  fontSize: number;
  /** The height of one point of the mood scale. */
  scoreHeight: number;
  barHeight: number;
  colors: {
    text: string;
    muted: string;
    accent: string;
    onAccent: string;
    accentSoft: string;
    divider: string;
    outline: string;
    surface: string;
    sunken: string;
  };
  swatch: (score: number) => Swatch;
}
