import { FakeClock } from './fake-clock';
import { FakeScheduler, type FakePlatform } from './fake-scheduler';

const NOW = new Date('2027-01-11T12:00:00Z');
const TOMORROW = new Date('2027-01-12T12:00:00Z');
const DATA = { subscriptionId: 'id-1', billingDate: null, category: 'cancellation' } as const;

async function createScheduler(platform: FakePlatform, pendingCount = 1): Promise<FakeScheduler> {
  const scheduler = new FakeScheduler(new FakeClock(NOW, 'UTC'), platform);
  scheduler.setPermission('granted');
  for (let index = 0; index < pendingCount; index += 1) {
    await scheduler.schedule(`entry-${index}`, TOMORROW, 'Title', 'Body', DATA);
  }
  return scheduler;
}

describe('FakeScheduler', () => {
  it('keeps the 64 most recently added entries on iOS', async () => {
    const { pending } = await createScheduler('ios', 65);
    expect(pending[0]?.id).toBe('entry-1');
  });

  it('rejects the 501st alarm on Android', async () => {
    await expect(createScheduler('android', 501)).rejects.toThrow('500 alarms');
  });

  it('rejects a past date on iOS', async () => {
    const scheduler = await createScheduler('ios');
    await expect(scheduler.schedule('entry-0', NOW, '', '', DATA)).rejects.toThrow('fireAt');
  });

  it('deletes the entry for a past date on Android', async () => {
    const scheduler = await createScheduler('android');
    await scheduler.schedule('entry-0', NOW, '', '', DATA);
    expect(scheduler.pending).toEqual([]);
  });

  it('delivers nothing after a force-stop on Android', async () => {
    const scheduler = await createScheduler('android');
    scheduler.simulateForceStop();
    expect(scheduler.advanceTo(TOMORROW)).toEqual([]);
  });

  it('holds a tap for the first listener', async () => {
    const scheduler = await createScheduler('ios');
    const listener = jest.fn();
    scheduler.simulateTap('entry-0', 'howToCancel');
    scheduler.subscribeToResponses(listener);
    expect(listener).toHaveBeenCalledWith({
      action: 'howToCancel',
      subscriptionId: 'id-1',
      billingDate: null,
    });
  });
});
