export interface Photos {
  pick(source: 'camera' | 'library'): Promise<string | null>;
}
