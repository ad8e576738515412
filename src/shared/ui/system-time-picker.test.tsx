import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { pressButton } from '@test/app/controls';
import { renderUi } from '@test/app/render-ui';

import { SystemTimePicker } from './system-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function confirmInitialValue(): Promise<void> {
  if (Platform.OS === 'ios') {
    await pressButton('Done');
    return;
  }
  const { value, onValueChange } = jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  onValueChange!({ nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } }, value);
}

it('returns an unchanged time as it was given', async () => {
  const onConfirm = jest.fn();
  await renderUi(
    <SystemTimePicker isOpen value="23:05" onConfirm={onConfirm} onClose={jest.fn()} />,
  );

  await confirmInitialValue();

  expect(onConfirm.mock.calls).toEqual([['23:05']]);
});
