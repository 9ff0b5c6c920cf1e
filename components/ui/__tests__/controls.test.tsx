import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/contexts/theme-context';
import { ToastProvider, useToast } from '@/contexts/toast-context';
import { PALETTES } from '@/lib/theme';

import { AnimatedNumber } from '../animated-number';
import { Button } from '../button';
import { Calendar, CalendarGrid } from '../calendar';
import { ChipPicker } from '../chip-picker';
import { Confetti } from '../confetti';
import { FONT_ASSETS } from '../fonts';
import { FormTextField } from '../form-text-field';
import { Notice } from '../notice';
import { ProgressRing } from '../progress-ring';
import { QueryState } from '../query-state';
import { SegmentedControl } from '../segmented-control';
import { Sheet } from '../sheet';
import { SwitchRow } from '../switch-row';
import { Text } from '../text';
import { ToastHost } from '../toast-host';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <ThemeProvider appearance="dark">
        <ToastProvider>
          {children}
          <ToastHost />
        </ToastProvider>
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
}

const renderControl = (element) => render(element, { wrapper: Providers });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeAll(() => loadAsync(FONT_ASSETS));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Text takes its colour from the chosen appearance', async () => {
  await renderControl(<Text color="steps">6,240</Text>);
  expect(screen.getByText('6,240')).toHaveStyle({ color: PALETTES.dark.steps });
});

test.each(['isLoading', 'isDisabled'])('Button ignores presses while %s', async (state) => {
  const onPress = jest.fn();
  await renderControl(<Button label="Save" onPress={onPress} {...{ [state]: true }} />);
  await pressButton('Save');
  expect(onPress).not.toHaveBeenCalled();
});

test('SwitchRow toggles when the row is pressed', async () => {
  const onValueChange = jest.fn();
  await renderControl(<SwitchRow title="Voice" value onValueChange={onValueChange} />);
  await fireEvent.press(screen.getByRole('switch', { name: 'Voice', checked: true }));
  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('ChipPicker reports the value of the pressed chip', async () => {
  const onChange = jest.fn();
  await renderControl(
    <ChipPicker label="Period" options={OPTIONS} value="day" onChange={onChange} />,
  );
  await fireEvent.press(screen.getByRole('radio', { name: 'Week', checked: false }));
  expect(onChange).toHaveBeenCalledWith('week');
});

test('SegmentedControl reports the value of the selected segment', async () => {
  const onChange = jest.fn();
  await renderControl(
    <SegmentedControl label="Period" options={OPTIONS} value="day" onChange={onChange} />,
  );
  await fireEvent(screen.getByLabelText('Period').children[0], 'change', {
    nativeEvent: { selectedSegmentIndex: 1 },
  });
  expect(onChange).toHaveBeenCalledWith('week');
});

test('FormTextField shows the error of its field', async () => {
  function Form() {
    const { control, setError } = useForm({ defaultValues: { amount: '' } });
    return (
      <>
        <FormTextField control={control} name="amount" label="Amount" />
        <Button label="Save" onPress={() => setError('amount', { message: 'Enter an amount.' })} />
      </>
    );
  }
  await renderControl(<Form />);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount.');
});

test('an error Notice is announced on iOS, which has no live regions', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await renderControl(<Notice tone="error" title="Couldn’t restore" message="Try again." />);
  const expected = Platform.OS === 'ios' ? [['Couldn’t restore. Try again.']] : [];
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expected);
});

test('AnimatedNumber exposes only the final value while it counts', async () => {
  const format = (value) => String(Math.round(value));
  await renderControl(<AnimatedNumber value={100} format={format} maxWidth={200} />);
  await screen.rerender(<AnimatedNumber value={900} format={format} maxWidth={200} />);
  await advanceTime(100);
  expect(screen.getAllByText(/\d/, { includeHiddenElements: true })).toHaveLength(2);
  expect(screen.getByText(/\d/)).toHaveTextContent('900');
});

test('AnimatedNumber ends on the final value', async () => {
  await renderControl(<AnimatedNumber value={100} format={String} maxWidth={200} />);
  await screen.rerender(<AnimatedNumber value={900} format={String} maxWidth={200} />);
  await advanceTime(1000);
  expect(screen.getByText(/\d/, { includeHiddenElements: true })).toHaveTextContent('900');
});

test('ProgressRing keeps its accessible value in range past the goal', async () => {
  await renderControl(
    <ProgressRing progress={1.5} size={232} color="steps" label="12,000 of 8,000 steps" />,
  );
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100, max: 100 });
});

test('Confetti lets touches through', async () => {
  await renderControl(<Confetti />);
  const overlay = screen.getByTestId('confetti', { includeHiddenElements: true });
  expect(overlay).toHaveStyle({ pointerEvents: 'none' });
});

describe('toast', () => {
  function Trigger({ toast }) {
    const { showToast } = useToast();
    return <Button label="Show" onPress={() => showToast({ message: 'Saved', ...toast })} />;
  }

  async function showToast(toast) {
    await renderControl(<Trigger toast={toast} />);
    await pressButton('Show');
  }

  test('is announced to screen readers', async () => {
    await showToast({ message: 'Drink deleted' });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Drink deleted');
  });

  test('disappears after its timeout', async () => {
    await showToast();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    await advanceTime(4000);
    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  test('has no timeout when persistent', async () => {
    await showToast({ isPersistent: true });
    await advanceTime(60_000);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('returns after a later toast has gone when persistent', async () => {
    await showToast({ message: 'Couldn’t save', isPersistent: true });
    await screen.rerender(<Trigger toast={{ message: 'Drink deleted' }} />);
    await pressButton('Show');
    await advanceTime(4000);
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  });

  test('is replaced by a later toast when not persistent', async () => {
    await showToast();
    await screen.rerender(<Trigger toast={{ message: 'Drink deleted' }} />);
    await pressButton('Show');
    await advanceTime(4000);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('runs its action and disappears', async () => {
    const onPress = jest.fn();
    await showToast({ action: { label: 'Undo', onPress } });
    await pressButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  test('renders inside the modal of an open sheet', async () => {
    await renderControl(
      <Sheet isOpen title="Add a drink" onClose={jest.fn()}>
        <Trigger />
      </Sheet>,
    );
    await pressButton('Show');
    const [modal] = screen.container.queryAll((element) => element.type === 'Modal');
    expect(modal).toContainElement(screen.getByText('Saved'));
  });
});

describe('Sheet', () => {
  async function requestClose(hasUnsavedInput) {
    const onClose = jest.fn();
    await renderControl(
      <Sheet isOpen title="Add a drink" onClose={onClose} hasUnsavedInput={hasUnsavedInput}>
        <Text>Amount</Text>
      </Sheet>,
    );
    await pressButton('Close');
    return onClose;
  }

  test('closes at once without unsaved input', async () => {
    expect(await requestClose(false)).toHaveBeenCalledTimes(1);
  });

  test('closes with unsaved input only after "Discard"', async () => {
    const onClose = await requestClose(true);
    expect(onClose).not.toHaveBeenCalled();
    await pressButton('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('returns to the input after "Keep editing"', async () => {
    const onClose = await requestClose(true);
    await pressButton('Keep editing');
    expect(screen.getByText('Amount')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes only its nested dialog for the Android back button', async () => {
    const onClose = await requestClose(true);
    await fireEvent(screen.getByText('Discard changes?'), 'requestClose');
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('Calendar', () => {
  const renderCalendar = (props) =>
    renderControl(
      <Calendar
        selectedDate="2027-01-10"
        maxDate="2027-01-20"
        firstWeekday={1}
        languageTag="en-US"
        {...props}
      />,
    );

  test('selects a day of the previous month', async () => {
    const onSelectDate = jest.fn();
    await renderCalendar({ onSelectDate });
    await pressButton('Previous month');
    await pressButton('Thursday, December 31, 2026');
    expect(onSelectDate).toHaveBeenCalledWith('2026-12-31');
  });

  test('disables the days and months after maxDate', async () => {
    await renderCalendar();
    expect(screen.getByRole('button', { name: /January 20,/ })).toBeEnabled();
    expect(screen.getByRole('button', { name: /January 21,/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('names Gregorian months in a locale with another default calendar', async () => {
    await renderCalendar({ languageTag: 'th-TH' });
    expect(screen.getByRole('heading')).toHaveTextContent(/2027/);
  });

  test('names the goal days', async () => {
    await renderCalendar({ goalDates: ['2027-01-05'] });
    expect(screen.getByRole('button', { name: /goal reached/ })).toHaveAccessibleName(
      'Tuesday, January 5, 2027, goal reached',
    );
  });
});

test('CalendarGrid follows its month prop', async () => {
  const props = { firstWeekday: 1, languageTag: 'en-US' };
  await renderControl(<CalendarGrid month="2027-01-10" {...props} />);
  await screen.rerender(<CalendarGrid month="2027-02-10" {...props} />);
  expect(screen.getAllByRole('button', { name: /February/ })).toHaveLength(28);
});

describe('QueryState', () => {
  const renderQuery = (query) =>
    renderControl(
      <QueryState query={query} errorTitle="Couldn’t load your walks">
        {(data) => <Text>{data}</Text>}
      </QueryState>,
    );

  test('shows a skeleton while the query is pending', async () => {
    await renderQuery({ isError: false });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('refetches a failed query for "Try again"', async () => {
    const refetch = jest.fn();
    await renderQuery({ isError: true, refetch });
    await pressButton('Try again');
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('keeps loaded data after a failed refetch', async () => {
    await renderQuery({ isError: true, data: '3 walks' });
    expect(screen.getByText('3 walks')).toBeOnTheScreen();
  });
});
