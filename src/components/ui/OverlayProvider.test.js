import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { pressButton, pressHardwareBack } from '../../../test/interactions';
import { i18n } from '../../locales';
import { ThemeProvider } from '../../theme';
import { OverlayProvider, SheetContent, Text, useOverlay } from '.';

const QUESTION = { title: 'Delete it?', message: 'For everyone.', confirmLabel: 'Delete' };

function Content({ ref }) {
  const overlay = useOverlay();
  useImperativeHandle(ref, () => overlay);
  return <Text>Content</Text>;
}

async function renderOverlay() {
  const overlayRef = createRef();
  await render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <OverlayProvider>
            <Content ref={overlayRef} />
          </OverlayProvider>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
  const { openSheet, confirm, showToast } = overlayRef.current;
  const onAnswer = jest.fn();
  return {
    onAnswer,
    openSheet: (title) => act(() => openSheet(<SheetContent title={title} />)),
    openDialog: () =>
      act(() => {
        confirm(QUESTION).then(onAnswer);
      }),
    showToast: (options) => act(() => showToast(options)),
  };
}

it('hides the content from screen readers while a sheet is open', async () => {
  const { openSheet } = await renderOverlay();
  await openSheet('Points');
  expect(screen.queryByText('Content')).toBeNull();
});

it('replaces the open sheet', async () => {
  const { openSheet } = await renderOverlay();
  await openSheet('Points');
  await openSheet('Assignee');
  expect(screen.getAllByRole('heading').map(({ children }) => children[0])).toEqual(['Assignee']);
});

it('closes a sheet from its backdrop', async () => {
  const { openSheet } = await renderOverlay();
  await openSheet('Points');
  await pressButton('Dismiss');
  expect(screen.queryByText('Points')).toBeNull();
});

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation on %s with %s', async (label, expectedAnswer) => {
  const { openDialog, onAnswer } = await renderOverlay();
  await openDialog();
  await pressButton(label);
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expectedAnswer));
});

it('mounts no toast before the first message', async () => {
  await renderOverlay();
  expect(
    screen.queryByTestId('toastTouchableContainer', { includeHiddenElements: true })
  ).toBeNull();
});

it("removes a toast's action once it has run", async () => {
  const { showToast } = await renderOverlay();
  const onAction = jest.fn();
  await showToast({ message: 'Moved', actionLabel: 'Undo', onAction });
  await pressButton('Undo');
  expect(onAction).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Undo')).toBeNull();
});

if (Platform.OS === 'android') {
  it('cancels the dialog on Back, and keeps the sheet under it', async () => {
    const { openSheet, openDialog, onAnswer } = await renderOverlay();
    await openSheet('Points');
    await openDialog();
    await pressHardwareBack();
    expect(onAnswer).toHaveBeenCalledWith(false);
    expect(screen.getByText('Points')).toBeOnTheScreen();
  });
}
