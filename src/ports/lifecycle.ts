/** Inactive is iOS losing focus, as under the app switcher or a system prompt. */
export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  phase(): AppPhase;
  onChange(listener: (phase: AppPhase) => void): () => void;
}
