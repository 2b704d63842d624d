import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { fillField, pressButton, pressHardwareBack } from '../../../test/interactions';
import { buildStories, renderBacklog } from '../../../test/renderBacklog';
import { openItem, renderItemDetail } from '../../../test/renderItemDetail';

if (Platform.OS === 'android') {
  it('closes the sheet before it leaves the screen', async () => {
    await renderItemDetail();
    await pressButton('Points: Not estimated');
    await pressHardwareBack();
    expect(screen.queryByText('Story points')).toBeNull();
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  it('closes the side panel before the quick add bar under it', async () => {
    await renderBacklog();
    await pressButton('Add story');
    await pressButton('Open menu');
    await pressHardwareBack();
    expect(screen.queryByText('Scrum Board')).toBeNull();
    expect(screen.getByLabelText('Story title')).toBeOnTheScreen();
  });

  it('asks before it closes a quick add bar that has text', async () => {
    await renderBacklog();
    await pressButton('Add story');
    await fillField('Story title', 'Gift cards');
    await pressHardwareBack();
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it('leaves the top screen, and keeps the quick add bar of the screen under it', async () => {
    await renderBacklog({ items: buildStories('A') });
    await pressButton('Add story');
    await openItem('A');
    await pressHardwareBack();
    expect(screen.queryByLabelText('Title')).toBeNull();
    expect(screen.getByLabelText('Story title')).toBeOnTheScreen();
  });
} else {
  it('subscribes to nothing on iOS', async () => {
    await renderBacklog();
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Add story');
    expect(addEventListener).not.toHaveBeenCalled();
  });
}
