import type { ComponentType } from 'react';

type Library = typeof import('@testing-library/react-native/pure');

const WAIT = { timeout: 20_000 };
let unmount: (() => void) | undefined;

/** Unmounts what `openScreen` drew. Call it before the phone quits. */
export function closeScreen() {
  unmount?.();
  unmount = undefined;
}

/** Draws one route file on a launched `Phone`. Everything is loaded late, since each launch has its own React. */
export function openScreen(route: string, params = {}) {
  closeScreen();
  jest.doMock('expo-router', () => ({
    router: { push: jest.fn(), canGoBack: () => true, back() {} },
    useFocusEffect() {},
    useLocalSearchParams: () => params,
    useNavigation() {},
  }));
  jest.doMock('expo-router/react-navigation', () => ({ usePreventRemove() {} }));
  const { createElement } = require('react') as typeof import('react');
  const { QueryClientProvider } = require('@tanstack/react-query');
  const { queryClient } = require('@/lib/query/client');
  const Route: ComponentType = require(`@/app/${route}`).default;
  const { act, fireEvent, render, waitFor } = require('@testing-library/react-native/pure') as Library;
  // The real server and socket update screens at any time, outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const screen = render(createElement(QueryClientProvider, { client: queryClient }, createElement(Route)));
  ({ unmount } = screen);
  return {
    screen,
    sees: (text: string | RegExp) => screen.findByText(text, {}, WAIT),
    settles: () =>
      waitFor(
        () => expect(queryClient.isMutating() + screen.queryAllByLabelText('Signing in').length).toBe(0),
        WAIT,
      ),
    type: (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text),
    async press(name: string) {
      const button = await screen.findByRole('button', { name, disabled: false }, WAIT);
      await act(async () => fireEvent.press(button));
    },
  };
}

/** The app's config as a build with these settings gets it. */
export function configWith(settings: Record<string, string>) {
  const before = process.env;
  process.env = { ...before, ...settings };
  try {
    let config!: typeof import('../app.config').default;
    jest.isolateModules(() => (config = require('../app.config').default));
    return config;
  } finally {
    process.env = before;
  }
}
