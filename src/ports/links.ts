export interface Links {
  /** Hands a `tel:` or `sms:` address to the system. Rejects when nothing can take it. */
  open(url: string): Promise<void>;
}
