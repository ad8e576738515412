import { act } from '@testing-library/react-native';

import type { DataChanges } from '@/domain/user-data';
import { flushAsyncWork } from '@test/app/controls';
import { InMemoryRepository } from '@test/storage/in-memory-repository';

/** Holds writes between `pauseWrites` and `resumeWrites`. */
export class SlowRepository extends InMemoryRepository {
  /** The successful writes since `pauseWrites`. */
  writeCount = 0;
  private resumePromise = Promise.resolve();
  private resume: () => void = () => undefined;

  pauseWrites(): void {
    this.writeCount = 0;
    this.resumePromise = new Promise((resolve) => {
      this.resume = resolve;
    });
  }

  async resumeWrites(): Promise<void> {
    await act(async () => this.resume());
    await flushAsyncWork();
  }

  override async applyChanges(changes: DataChanges): Promise<void> {
    await this.resumePromise;
    await super.applyChanges(changes);
    this.writeCount += 1;
  }
}
