import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Pressable } from 'react-native';
import { renderScreen, unlabelledControls } from '@/__tests__/render';
import { LookChooser } from '@/components/look';
import { BadgeLegend, LineBadge } from '@/components/transit';
import { changeSettings, useSettings } from '@/stores/settings';
import { setWindow } from '@/theme/__tests__/window';
import { ConfirmDialog, DateTimeField, Screen, Text } from '..';

beforeEach(async () => {
  setWindow({ width: 320, height: 568, fontScale: 1 });
  await changeSettings({ language: 'en', theme: 'light', textScale: 1 });
});

it('finds a control that lacks its label, role and hint', () => {
  render(<Pressable onPress={jest.fn()} />);
  expect(unlabelledControls()).toEqual(
    ['label', 'role', 'hint'].map((part) => `A control has no ${part}`),
  );
});

it('hyphenates a word wider than its line, and gives the screen reader the whole word', async () => {
  await changeSettings({ textScale: 3 });
  renderScreen(<Text>до Странноприемницата</Text>);
  const text = screen.getByLabelText('до Странноприемницата');
  expect(text.props.children).toBe('до Стран\u00ADно\u00ADпри\u00ADем\u00ADни\u00ADцата');
  expect(text.props).toMatchObject({
    android_hyphenationFrequency: 'normal',
    allowFontScaling: false,
  });
});

it('hyphenates only once the measured column proves too narrow', () => {
  renderScreen(<Text>Странноприемницата</Text>);
  fireEvent(screen.getByText('Странноприемницата'), 'layout', {
    nativeEvent: { layout: { width: 120 } },
  });
  expect(screen.getByLabelText('Странноприемницата').props.children).toContain('\u00AD');
});

it('reads a badge as its mode and number, in the app’s language', async () => {
  const badge = <LineBadge line={{ mode: 'trolleybus', shortName: '74' }} />;
  renderScreen(badge);
  expect(screen.getByLabelText('Trolleybus 74')).toBeTruthy();
  screen.unmount();
  await changeSettings({ language: 'bg' });
  renderScreen(badge);
  expect(screen.getByLabelText('Тролейбус 74')).toBeTruthy();
});

it('teaches a different shape for each mode', () => {
  renderScreen(<BadgeLegend />);
  for (const pair of ['Bus, Rectangle', 'Trolleybus, Triangle', 'Tram, Diamond', 'Metro, Circle']) {
    expect(screen.getByLabelText(pair)).toBeTruthy();
  }
});

it('changes theme and size at once from the chooser, and stops at the ends of the range', () => {
  renderScreen(<LookChooser />);
  expect(screen.getByRole('button', { name: 'Smaller text' })).toBeDisabled();
  for (let press = 0; press < 9; press++) fireEvent.press(screen.getByLabelText('Larger text'));
  fireEvent.press(screen.getByRole('radio', { name: 'High Contrast' }));

  expect(useSettings.getState()).toMatchObject({ theme: 'highContrast', textScale: 3 });
  expect(screen.getByRole('radio', { name: 'High Contrast' })).toBeChecked();
  expect(screen.getByText('Preview')).toHaveStyle({ fontSize: 48 });
});

it('moves the screen reader to the title of a screen that opens', async () => {
  renderScreen(<Screen title="Options">{null}</Screen>);
  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    ),
  );
});

it('cancels a question without doing the deed', () => {
  const [onPress, onClose] = [jest.fn(), jest.fn()];
  renderScreen(
    <ConfirmDialog
      open
      title="End?"
      confirm={{ label: 'End', hint: 'Ends it', onPress }}
      onClose={onClose}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect([onPress.mock.calls.length, onClose.mock.calls.length]).toEqual([0, 1]);
});

it('hands back the time that the phone’s picker shows, whatever the phone’s zone', () => {
  const onChange = jest.fn();
  renderScreen(
    <DateTimeField mode="time" label="Time" hint="Sets it" value="03:30" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Time, 03:30' }));
  const picker = screen.UNSAFE_getByProps({ mode: 'time', display: 'spinner' });
  expect(picker.props.value.getHours()).toBe(3);
  fireEvent(picker, 'valueChange', {}, new Date(2001, 0, 15, 17, 5));
  expect(onChange).toHaveBeenCalledWith('17:05');
});

it('opens Android’s dialog once, however often the field is redrawn meanwhile', async () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const onChange = jest.fn();
  renderScreen(
    <DateTimeField
      mode="date"
      label="Date"
      hint="Sets it"
      value="2027-01-06"
      onChange={onChange}
    />,
  );
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  fireEvent.press(screen.getByLabelText('Date, Wednesday, 6 January'));
  platform.restore();
  await act(() => changeSettings({ theme: 'dark' }));

  expect(open).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_queryByProps({ display: 'spinner' })).toBeNull();
  open.mock.calls[0]?.[0].onValueChange?.({} as never, new Date(2027, 0, 9));
  expect(onChange).toHaveBeenCalledWith('2027-01-09');
});
