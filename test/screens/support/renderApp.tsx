import {jest} from '@jest/globals';
import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {Linking, Modal} from 'react-native';
import {App} from '../../../App';
import type {User} from '../../../models/accounts';
import type {Services} from '../../../src/device';
import type {MemoryServer} from './MemoryServer';
import {saveSignIn} from './saveSignIn';
import {TestPhone} from './TestPhone';

/** Lets this much time pass on the fake clock. */
export function wait(milliseconds = 100) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await wait();
}

/** For a sheet's button that has the same name as one on the screen beneath. */
export async function pressInSheet(name: string) {
  fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByRole('button', {name}));
  await wait();
}

export async function fillIn(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await wait();
}

/** Starts the real app on a link such as `products/ID`, as `user` or else as a guest. */
export async function renderApp(
  server: MemoryServer,
  options: {user?: User; link?: string; push?: TestPhone['push']; services?: Services} = {},
) {
  const phone = new TestPhone(server);
  phone.push = options.push;
  const services = options.services ?? phone;

  async function open(link?: string) {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(link ? `tanxuong://${link}` : null);
    render(<App services={services} />);
    // The app starts in steps, and React draws each only when a wait ends.
    for (let step = 0; step < 5; step++) {
      await wait(40);
    }
  }

  if (options.user) {
    await saveSignIn(services, server.issueTokens(options.user));
  }
  await open(options.link);

  return {
    phone,
    async setOnline(online: boolean) {
      act(() => phone.setOnline(online));
      await wait();
    },
    /** Kills the app without warning, and starts it again on the same phone. */
    async reopen(link?: string) {
      screen.unmount();
      jest.clearAllTimers();
      await open(link);
    },
  };
}
