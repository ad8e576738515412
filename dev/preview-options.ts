import type { SampleName } from './sample-data/sample-data';

/** The browser preview's query parameters. Each sets the state that the app starts in. */
export interface PreviewOptions {
  /** An ISO instant. The preview's clock is frozen at it; the default is the current time. */
  now?: string;
  /** Replaces the stored data, once. */
  sample?: SampleName;
  permission?: 'granted' | 'denied' | 'undetermined';
  scheduling?: 'failing';
  /** Combine it with `sample`: a first start cannot complete on a full disk. */
  disk?: 'full';
  database?: 'corrupt' | 'newerVersion' | 'failed' | 'full';
  /** With `sample`, makes the Dashboard throw, to show the error boundary. */
  render?: 'failing';
  /** The storage operation that never finishes. Combine `write` with `sample`. */
  stalled?: 'load' | 'write';
  panel?: 'hidden' | 'shown';
}
