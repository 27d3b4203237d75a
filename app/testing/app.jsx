import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import App from '../App';
import { startSession } from '../stores/session';

export const newEmail = () => `${randomUUID()}@example.com`;

/** Leaves the phone signed in as a client from `server.join()` or `server.signIn()`. */
export async function signInAs(member) {
  const { body } = await member.get('/me');
  await startSession({ token: member.token, user: body.user });
}

export const launchApp = () => render(<App />);

/** Presses a control once it is there and enabled. */
export async function press(name, role = 'button') {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  fireEvent.press(screen.getByRole(role, { name }));
}

export const typeInto = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
