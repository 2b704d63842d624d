import { focusManager } from '@tanstack/react-query';

import { setAppState } from '../../../test/appState';
import { findButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

it('lets queries retry after being unmounted in the background and mounted again', async () => {
  const { restart } = await renderApp();
  await findButton('Add story');
  await setAppState('background');

  await restart();
  await findButton('Add story');

  expect(focusManager.isFocused()).toBe(true);
});
