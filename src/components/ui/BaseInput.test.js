import { render, screen } from '@testing-library/react-native';
import { Platform, processColor } from 'react-native';

import { BaseInput } from './BaseInput';

const getOpacity = (color) => (processColor(color) >>> 24) / 255;

it('has a translucent selection color only on Android, which does not derive one', async () => {
  await render(<BaseInput label="Title" />);

  const { selectionColor } = screen.getByLabelText('Title').props;

  expect(getOpacity(selectionColor) < 0.5).toBe(Platform.OS === 'android');
});
