export interface Clock {
  getNow(): Date;
  /** The phone's current IANA zone. */
  getTimeZone(): string;
  /** Calls `listener` at midnight and on each return to the foreground. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}
