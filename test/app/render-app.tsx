import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/app';
import type { Category } from '@/domain/category';
import type { Settings } from '@/domain/settings';
import type { Subscription } from '@/domain/subscription';
import { createInitialData } from '@/domain/user-data';
import type { ReminderPermission } from '@/services/reminders/reminder-scheduler';
import type { Repository } from '@/services/storage/repository';
import { FakeClock } from '@dev/stand-ins/fake-clock';
import { FakeScheduler } from '@dev/stand-ins/fake-scheduler';
import { PreviewTimePicker } from '@dev/stand-ins/preview-time-picker';
import { TODAY } from '@test/builders/subscription-builder';
import { FakeFileService } from '@test/files/fake-file-service';
import { InMemoryRepository } from '@test/storage/in-memory-repository';

import { waitForTabTransition } from './controls';

interface AppOptions<AppRepository> {
  subscriptions?: readonly Subscription[];
  categories?: readonly Category[];
  settings?: Partial<Settings>;
  /** Replaces the three options above. */
  repository?: AppRepository;
  permission?: ReminderPermission;
  /** An ISO instant. The default is 08:00 on `TODAY` in Europe/Berlin, the clock's zone. */
  now?: string;
}

/** The stored default currency is EUR. */
export function createTestServices<AppRepository extends Repository = InMemoryRepository>({
  subscriptions = [],
  categories,
  settings,
  repository,
  permission = 'granted',
  now = `${TODAY}T07:00:00Z`,
}: AppOptions<AppRepository> = {}) {
  const initialData = createInitialData('EUR');
  const data = {
    subscriptions,
    categories: categories ?? initialData.categories,
    settings: { ...initialData.settings, ...settings },
  };
  const clock = new FakeClock(new Date(now), 'Europe/Berlin');
  const scheduler = new FakeScheduler(clock, Platform.OS === 'android' ? 'android' : 'ios');
  scheduler.setPermission(permission);
  return {
    repository: repository ?? (new InMemoryRepository(data) as Repository as AppRepository),
    scheduler,
    clock,
    files: new FakeFileService(),
    openSystemSettings: jest.fn(async () => undefined),
    TimePicker: PreviewTimePicker,
  };
}

/** Mounts the whole app on `services`, and resolves once its first screen shows. */
export async function mountApp(services: ReturnType<typeof createTestServices<Repository>>) {
  await render(<App services={services} />);
  await screen.findAllByRole('heading');
  await waitForTabTransition();
}

export async function renderApp<AppRepository extends Repository = InMemoryRepository>(
  options?: AppOptions<AppRepository>,
) {
  const services = createTestServices(options);
  await mountApp(services);
  return services;
}
