export interface SystemServices {
  /** Returns milliseconds since the epoch. */
  getTime: () => number;
  /** Returns a lowercase UUID. */
  createId: () => string;
  /** Records an error that the app has handled. */
  logError: (message: string, error: unknown) => void;
}
