import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { LocalizationProvider } from '@/shared/i18n/localization-provider';

import { SystemTimePicker } from './system-time-picker';
import { UiProviders } from './ui-providers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function confirmInitialValue(): Promise<void> {
  if (Platform.OS === 'ios') {
    await fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
    return;
  }
  const { value, onValueChange } = jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  onValueChange!({ nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } }, value);
}

it('returns an unchanged time as it was given', async () => {
  const onConfirm = jest.fn();
  await render(
    <LocalizationProvider language="en">
      <UiProviders appearance="dark">
        <SystemTimePicker isOpen value="23:05" onConfirm={onConfirm} onClose={jest.fn()} />
      </UiProviders>
    </LocalizationProvider>,
  );

  await confirmInitialValue();

  expect(onConfirm.mock.calls).toEqual([['23:05']]);
});
