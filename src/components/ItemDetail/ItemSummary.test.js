import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../test/appState';
import { pressButton } from '../../../test/interactions';
import { openItem, renderItemDetail } from '../../../test/renderItemDetail';

const OVERLONG_TITLE = 'x'.repeat(201);

const getTitleInput = () => screen.getByLabelText('Title');

async function typeText(label, text) {
  await fireEvent(screen.getByLabelText(label), 'focus');
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('valid text', () => {
  it('is saved while the input still has the focus', async () => {
    const { getStoredStory } = await renderItemDetail();

    await typeText('Description', 'No account needed');

    await waitFor(() => expect(getStoredStory().description).toBe('No account needed'));
  });

  it('is saved when the user leaves', async () => {
    const { getStoredStory } = await renderItemDetail();
    await typeText('Title', 'Guest checkout');

    await pressButton('Back');

    await waitFor(() => expect(getStoredStory().title).toBe('Guest checkout'));
  });

  it('is queued as soon as the app goes to the background', async () => {
    const { setOffline } = await renderItemDetail();
    await setOffline(true);
    await typeText('Title', 'Guest checkout');

    await setAppState('background');

    expect(screen.getByLabelText('Waiting to sync')).toBeOnTheScreen();
  });

  it('is saved as one line when a title is pasted with line breaks', async () => {
    const { getStoredStory } = await renderItemDetail();

    await typeText('Title', ' Guest\r\ncheckout\n');

    await waitFor(() => expect(getStoredStory().title).toBe('Guest checkout'));
  });

  it('is collapsed behind "Show all" when a description is long', async () => {
    const description = 'Line\n'.repeat(30);
    await renderItemDetail({ story: { description } });

    await pressButton('Show all');

    expect(screen.getByLabelText('Description').props.value).toBe(description);
  });
});

describe('invalid text', () => {
  it('stays in the input with its error, and is not sent', async () => {
    const { fakeApi } = await renderItemDetail();

    await typeText('Title', OVERLONG_TITLE);
    await fireEvent(getTitleInput(), 'blur');

    expect(getTitleInput()).toHaveDisplayValue(OVERLONG_TITLE);
    expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
    expect(fakeApi.listRequests('PATCH /items/{id}')).toEqual([]);
  });

  it('can be corrected after the user has left', async () => {
    await renderItemDetail();
    await typeText('Title', OVERLONG_TITLE);
    await pressButton('Back');
    await screen.findByText("That title wasn't saved. Open WEB-1 to fix it.");
    await openItem('Checkout');

    await pressButton('Edit');

    expect(getTitleInput()).toHaveDisplayValue(OVERLONG_TITLE);
  });

  it('is kept as unsaved text when the app goes to the background', async () => {
    await renderItemDetail();
    await typeText('Title', OVERLONG_TITLE);

    await setAppState('background');

    expect(screen.getByText(OVERLONG_TITLE)).toBeOnTheScreen();
  });

  it('restores the original title when the user erases it and leaves', async () => {
    const { getStoredStory } = await renderItemDetail();
    await typeText('Title', 'Ch');
    await waitFor(() => expect(getStoredStory().title).toBe('Ch'));
    await fireEvent.changeText(getTitleInput(), '');

    await pressButton('Back');

    expect(await screen.findByText(/A title can't be empty/)).toBeOnTheScreen();
    await waitFor(() => expect(getStoredStory().title).toBe('Checkout'));
  });
});

describe("a teammate's change", () => {
  async function changeStory({ teammate, story }) {
    await act(() => teammate.updateItem(story.id, { title: 'Theirs', points: 3 }));
    await screen.findByRole('button', { name: 'Points: 3 points' });
  }

  it('appears in an input that is not being edited', async () => {
    await changeStory(await renderItemDetail());

    expect(getTitleInput()).toHaveDisplayValue('Theirs');
  });

  it('leaves the focused input as it is', async () => {
    const app = await renderItemDetail();
    await fireEvent(getTitleInput(), 'focus');

    await changeStory(app);

    expect(getTitleInput()).toHaveDisplayValue('Checkout');
  });

  it('stands when the user only focused the input', async () => {
    const app = await renderItemDetail();
    await fireEvent(getTitleInput(), 'focus');
    await changeStory(app);

    await fireEvent(getTitleInput(), 'blur');

    expect(getTitleInput()).toHaveDisplayValue('Theirs');
  });

  it('wins over an edit that began before it, whose text is offered back', async () => {
    const app = await renderItemDetail();
    await fireEvent(getTitleInput(), 'focus');
    await changeStory(app);
    await fireEvent.changeText(getTitleInput(), 'Mine');
    await fireEvent(getTitleInput(), 'blur');
    await screen.findByText('Updated by Sam Lee');
    expect(getTitleInput()).toHaveDisplayValue('Theirs');

    await pressButton('Retry');

    await waitFor(() => expect(app.getStoredStory().title).toBe('Mine'));
  });
});

it('offers back a description that the server refused', async () => {
  const { fakeApi } = await renderItemDetail();
  fakeApi.failNext('PATCH /items/{id}', { status: 500 });

  await typeText('Description', 'No account needed');
  await fireEvent(screen.getByLabelText('Description'), 'blur');

  expect(await screen.findByText('No account needed')).toBeOnTheScreen();
});

it('keeps the text being typed when the story is deleted on another phone', async () => {
  const { fakeApi, story, user } = await renderItemDetail();
  await typeText('Description', 'No account needed');

  await act(() => fakeApi.connectAs(user).items.delete(story.id));

  expect(await screen.findByText('No account needed')).toBeOnTheScreen();
});
