import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { setWindowWidth } from '../../../test/windowSize';

it('keeps its cards when the window grows to two columns', async () => {
  const { user } = await renderApp({ screen: 'Members' });
  await screen.findByText(user.email);

  await setWindowWidth(820);

  expect(screen.getByText(user.email)).toBeOnTheScreen();
});
