import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { PASSWORD } from './fakeApi';

export const findButton = (name) => screen.findByRole('button', { name });

/** Waits for the button named `name`, and presses it. */
export async function pressButton(name) {
  await userEvent.press(await findButton(name));
}

/** Presses each named button in turn. */
export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

/** Presses Android's Back. iOS ignores it. */
export function pressHardwareBack() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Returns the app to the foreground. Clear `AppState.addEventListener`'s mock before rendering. */
export function enterForeground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return act(() => listeners.forEach(([, listener]) => listener('active')));
}

/** Waits for the field labeled `label`, and replaces its text. */
export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Submits the Sign in form. */
export async function signIn({ email }, password = PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Appends a story from the Backlog, and leaves the field open. */
export async function addStory(title) {
  if (!screen.queryByLabelText('Story title')) await pressButton(/^Add (a )?story$/);
  await fillField('Story title', title);
  await pressButton('Add');
}
