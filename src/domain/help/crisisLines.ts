export interface CrisisLine {
  /** ISO 3166. */
  region: string;
  country: string;
  name: string;
  phone: string;
  takesTexts?: boolean;
  note?: string;
}

/** In order of country name. Check every number against its service before a release. */
export const CRISIS_LINES: readonly CrisisLine[] = [
  { region: 'AU', country: 'Australia', name: 'Lifeline', phone: '13 11 14' },
  { region: 'BR', country: 'Brazil', name: 'CVV', phone: '188' },
  { region: 'CA', country: 'Canada', name: 'Crisis line', phone: '988', takesTexts: true },
  { region: 'FR', country: 'France', name: 'Crisis line', phone: '3114' },
  { region: 'DE', country: 'Germany', name: 'TelefonSeelsorge', phone: '0800 111 0 111' },
  { region: 'IN', country: 'India', name: 'Tele MANAS', phone: '14416' },
  { region: 'IE', country: 'Ireland', name: 'Samaritans', phone: '116 123' },
  {
    region: 'JP',
    country: 'Japan',
    name: 'Yorisoi Hotline',
    phone: '0120-279-338',
    note: 'Iwate, Miyagi and Fukushima have a separate number, given at 279338.jp.',
  },
  { region: 'NZ', country: 'New Zealand', name: 'Crisis line', phone: '1737', takesTexts: true },
  { region: 'KR', country: 'South Korea', name: 'Crisis line', phone: '109' },
  { region: 'ES', country: 'Spain', name: 'Crisis line', phone: '024' },
  { region: 'GB', country: 'United Kingdom', name: 'Samaritans', phone: '116 123' },
  { region: 'US', country: 'United States', name: 'Crisis line', phone: '988', takesTexts: true },
];

/** Nothing for an unlisted region: a neighbour's number, or one for its language, may not connect. */
export const crisisLineFor = (region: string | null) =>
  CRISIS_LINES.find((line) => line.region === region?.toUpperCase());
