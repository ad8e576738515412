import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from './use-android-back';

async function renderBackHook(isEnabled: boolean) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  await renderHook(() => useAndroidBack(onBack, isEnabled));

  /** Returns whether a listener consumed the event. */
  const pressBack = () =>
    addListener.mock.calls.some(([, listener]) =>
      listener({ type: 'hardwareBackPress', timeStamp: 0 }),
    );
  return { onBack, pressBack };
}

afterEach(() => jest.restoreAllMocks());

it('calls onBack', async () => {
  const { onBack, pressBack } = await renderBackHook(true);

  pressBack();

  expect(onBack).toHaveBeenCalledTimes(1);
});

it.each([true, false])(
  'consumes the event only while enabled (isEnabled: %s)',
  async (isEnabled) => {
    const { pressBack } = await renderBackHook(isEnabled);

    expect(pressBack()).toBe(isEnabled);
  },
);
