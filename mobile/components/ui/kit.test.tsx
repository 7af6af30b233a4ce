import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal } from 'react-native';
import { useLogin } from '@/stores/login';
import { showToast, useToasts } from '@/stores/toasts';
import { Avatar } from './avatar';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { ProgressBar } from './progress-bar';
import { Screen } from './screen';
import { Sheet } from './sheet';
import { Skeleton } from './skeleton';
import { Stepper } from './stepper';
import { SwitchRow } from './switch-row';
import { Text } from './text';
import { TextField } from './text-field';
import { ToastHost } from './toast-host';

it('ignores presses on a loading button', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" loading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

it('takes a double tap as one, even across two buttons, but not on a stepper', () => {
  jest.useFakeTimers();
  const pressed: string[] = [];
  render(
    <>
      <Button label="Save" onPress={() => pressed.push('save')} />
      <Button label="Add" onPress={() => pressed.push('add')} />
      <Stepper label="Radius" value={1} min={0} max={9} onChange={() => pressed.push('step')} />
    </>,
  );
  const tapsAt = (pageY: number, ...names: string[]) => {
    for (const name of names)
      fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 100, pageY } });
    return pressed.splice(0);
  };
  expect(tapsAt(700, 'Save', 'Save', 'Add')).toEqual(['save']);
  act(() => jest.runOnlyPendingTimers());
  expect(tapsAt(700, 'Add')).toEqual(['add']);
  expect(tapsAt(600, 'Save')).toEqual(['save']);
  expect(tapsAt(300, 'Increase radius', 'Increase radius')).toEqual(['step', 'step']);
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
});

it('keeps a stepper within its limits', async () => {
  const onChange = jest.fn();
  render(<Stepper label="Radius" value={490} min={490} max={500} step={25} onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Decrease radius' }));
  await userEvent.press(screen.getByRole('button', { name: 'Increase radius' }));
  expect(onChange.mock.calls).toEqual([[500]]);
});

it('toggles a switch from its title', async () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Reminders" value={false} onChange={onChange} />);
  await userEvent.press(screen.getByText('Reminders'));
  expect(onChange).toHaveBeenCalledWith(true);
});

it('caps progress past its goal', () => {
  render(<ProgressBar label="This week" value={4} max={3} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});

it("shows a field's error in place of its hint", () => {
  render(
    <Sheet open title="New place" onClose={jest.fn()}>
      <TextField label="Name" hint="Partners see it" error="Enter a name" />
    </Sheet>,
  );
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.queryByText('Partners see it')).toBeNull();
});

it('asks a question over a sheet within one native modal, and gives Back to the top one', () => {
  const [closeSheet, closeQuestion] = [jest.fn(), jest.fn()];
  const sheet = (asking: boolean, error?: string) => (
    <Sheet open title="Ben" onClose={closeSheet}>
      <ConfirmDialog
        open={asking}
        title="Block Ben?"
        message="It ends."
        confirmLabel="Block"
        error={error}
        onConfirm={jest.fn()}
        onClose={closeQuestion}
      />
    </Sheet>
  );
  const pressBack = () => screen.UNSAFE_getByType(Modal).props.onRequestClose();
  render(sheet(true));
  screen.rerender(sheet(true, 'No connection'));
  expect(screen.getByText('No connection')).toBeTruthy();
  expect(screen.queryByText('Ben')).toBeNull();
  pressBack();
  expect([closeSheet.mock.calls.length, closeQuestion.mock.calls.length]).toEqual([0, 1]);

  screen.rerender(sheet(false));
  expect(screen.queryByText('Block Ben?')).toBeNull();
  expect(screen.getByText('Ben')).toBeTruthy();
  pressBack();
  expect(closeSheet).toHaveBeenCalledTimes(1);
});

it.each([
  ['  ana maría  de souza ', 'AS'],
  ['李雷', '李'],
  ['🔥 Sam', 'S'],
  ['🔥', '🔥'],
  ['🇳🇿', '🇳🇿'],
  ['🏋🏿‍♀️🔥', '🏋🏿‍♀️'],
  ['\u3164', '?'],
  ['', '?'],
])('draws initials for %j', (name, initials) => {
  render(<Avatar name={name} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeTruthy();
});

it.each([
  ['/', { token: 'token', userId: 'maya' }],
  ['/welcome', null],
])('goes to %s from a screen without history', async (path, login) => {
  useLogin.setState({ login });
  jest.spyOn(router, 'canGoBack').mockReturnValue(false);
  const replace = jest.spyOn(router, 'replace').mockImplementation(() => {});
  render(
    <Screen title="Places">
      <Skeleton />
    </Screen>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(replace).toHaveBeenLastCalledWith(path);
});

it('hides a banner without opening its screen', async () => {
  const navigate = jest.spyOn(router, 'navigate');
  render(<ToastHost />);
  act(() => showToast({ message: 'Ben checked in', path: '/inbox' }));
  await userEvent.press(screen.getByRole('button', { name: 'Hide banner' }));
  expect(screen.queryByText('Ben checked in')).toBeNull();
  expect(navigate).not.toHaveBeenCalled();
});

it('shows only the latest news, beside a confirmation', () => {
  render(<ToastHost />);
  act(() => {
    showToast({ message: 'Routine saved' });
    showToast({ message: 'Cy checked in', path: '/chat/1' });
    showToast({ message: 'Cy overtook you', path: '/inbox' });
  });
  expect(screen.getAllByText(/Routine|Cy/)).toHaveLength(2);
  expect(screen.queryByText('Cy checked in')).toBeNull();
  act(() => useToasts.setState({ toasts: [] }));
});

it('shows a failure over the sheet that caused it, and beneath once that closes', () => {
  const app = (open) => (
    <>
      <Sheet open={open} title="Ben" onClose={jest.fn()}>
        {null}
      </Sheet>
      <ToastHost />
    </>
  );
  render(app(true));
  act(() => {
    showToast({ message: 'No connection', tone: 'error' });
    showToast({ message: 'Cy checked in', path: '/chat/1' });
  });
  expect(within(screen.getByLabelText('Ben')).getByText(/No connection|Cy/)).toHaveTextContent(
    'No connection',
  );
  expect(screen.getAllByText(/No connection|Cy/)).toHaveLength(2);
  screen.rerender(app(false));
  expect(screen.getAllByText(/No connection|Cy/)).toHaveLength(2);
  act(() => useToasts.setState({ toasts: [] }));
});

it('keeps a card, such as a medal, beside the news that came with it', () => {
  render(<ToastHost />);
  act(() => {
    showToast({ message: 'New medal', path: '/progress/medals', card: <Text>One month</Text> });
    showToast({ message: 'Cy approved your skip', path: '/chat/1' });
  });
  expect(screen.getAllByText(/One month|Cy/)).toHaveLength(2);
  act(() => useToasts.setState({ toasts: [] }));
});

it('shows a repeated toast once, then clears it', () => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => {
    showToast({ message: 'Saved' });
    showToast({ message: 'Saved' });
  });
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText('Saved')).toBeNull();
  jest.useRealTimers();
});
