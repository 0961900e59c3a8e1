import type { ReactNode } from 'react';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** 'YYYY-MM-DD' for a date and 'HH:mm' for a time. */
  value: string | null;
  /** The value as the person reads it, or what to show when there is none. */
  text: string;
  onChange: (value: string) => void;
  /** A browser lets people type past these, so the form still checks the value. */
  min?: string;
  max?: string;
  /** Where a phone's picker opens when there is no value. Give today for a date. */
  start?: string;
  children: ReactNode;
}
