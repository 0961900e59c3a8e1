// A browser's own decoder is complete.
export {};
