import type { Clock } from '@/services/clock/clock';

/** A clock that is frozen until it is set. */
export class FakeClock implements Clock {
  private readonly listeners = new Set<() => void>();

  constructor(
    private now: Date,
    private timeZone: string,
  ) {}

  getNow(): Date {
    return this.now;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** The app reads the new time only after `simulateForeground`, as when it is in the background. */
  setNow(now: Date): void {
    this.now = now;
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
  }

  simulateForeground(): void {
    for (const listener of this.listeners) listener();
  }
}
