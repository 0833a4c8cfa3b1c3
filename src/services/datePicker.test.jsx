import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { CalendarDialog, InlineCalendar } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const getCalendarProps = () => DateTimePicker.mock.lastCall[0];
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe('InlineCalendar', () => {
  it('shows the value and its limits as local dates', async () => {
    await render(
      <InlineCalendar value="2027-03-15" minimumDate="2027-03-01" maximumDate="2027-03-31" />,
    );

    expect(getCalendarProps()).toMatchObject({
      value: new Date(2027, 2, 15),
      minimumDate: new Date(2027, 2, 1),
      maximumDate: new Date(2027, 2, 31),
    });
  });

  it('reports the local day of the chosen date', async () => {
    const onChange = jest.fn();
    await render(<InlineCalendar value="2027-03-15" onChange={onChange} />);

    getCalendarProps().onValueChange({}, new Date(2027, 2, 20, 23, 30));

    expect(onChange).toHaveBeenCalledWith('2027-03-20');
  });

  it("follows the app's language and appearance", async () => {
    await render(<InlineCalendar value="2027-03-15" locale="zh-CN" isDark />);

    expect(getCalendarProps()).toMatchObject({ locale: 'zh-CN', themeVariant: 'dark' });
  });
});

describe('CalendarDialog', () => {
  it('opens once, however often it renders', async () => {
    const { rerender } = await render(<CalendarDialog value="2027-03-15" onChange={jest.fn()} />);

    await rerender(<CalendarDialog value="2027-03-15" onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the chosen date', async () => {
    const onChange = jest.fn();
    await render(<CalendarDialog value="" onChange={onChange} />);

    getDialogOptions().onValueChange({}, new Date(2027, 0, 2));

    expect(onChange).toHaveBeenCalledWith('2027-01-02');
  });

  it('reports a dismissal', async () => {
    const onDismiss = jest.fn();
    await render(<CalendarDialog value="2027-03-15" onDismiss={onDismiss} />);

    getDialogOptions().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes when it unmounts', async () => {
    const { unmount } = await render(<CalendarDialog value="2027-03-15" />);

    await unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
