export interface TemporaryFiles {
  /** Removes the plain copies that pickers, the cropper, printing and sharing leave behind. */
  sweep(): Promise<void>;
}
