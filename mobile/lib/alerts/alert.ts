/** A notification that the phone shows by itself, also while the app is closed. */
export interface LocalAlert {
  /** Unique within its group. */
  id: string;
  /** On the server's clock. */
  atMs: number;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}
