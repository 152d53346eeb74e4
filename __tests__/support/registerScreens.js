import {screen} from '@testing-library/react-native';
import {pressControl} from './renderApp';

/** Presses the row whose label starts with `title`. */
export function pressRow(title) {
  return pressControl(new RegExp(`^${title}(,|$)`));
}

/** Opens the Registers tab, then presses the row of each of `titles` in turn. */
export async function openRegisterPath(...titles) {
  await pressControl('Registers', 'tab');
  for (const title of titles) {
    await pressRow(title);
  }
}

export function findRow(label) {
  return screen.findByRole('button', {name: label});
}
