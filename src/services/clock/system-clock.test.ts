import { AppState } from 'react-native';

import { systemClock } from './system-clock';

const MILLISECONDS_PER_HOUR = 3_600_000;

describe('systemClock', () => {
  const listener = jest.fn();
  let unsubscribe: () => void;

  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 0) });
    listener.mockClear();
    unsubscribe = systemClock.subscribe(listener);
  });

  afterEach(() => {
    unsubscribe();
    jest.useRealTimers();
  });

  it('does not notify before midnight', () => {
    jest.advanceTimersByTime(MILLISECONDS_PER_HOUR - 1);

    expect(listener).not.toHaveBeenCalled();
  });

  it('notifies at every midnight', () => {
    jest.advanceTimersByTime(25 * MILLISECONDS_PER_HOUR);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('notifies on return to the foreground', () => {
    const handleAppStateChange = jest.mocked(AppState.addEventListener).mock.lastCall[1];

    handleAppStateChange('active');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
