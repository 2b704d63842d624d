import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp } from '../../../test/renderApp';

const initialWindow = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

it('keeps its cards when the window grows to two columns', async () => {
  const { user } = await renderApp({ screen: 'Members' });
  await screen.findByText(user.email);

  await act(() => Dimensions.set({ window: { ...initialWindow, width: 820, fontScale: 1 } }));

  expect(screen.getByText(user.email)).toBeOnTheScreen();
});
