import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton } from './interactions';
import { renderItemDetail } from './renderItemDetail';

/** `renderItemDetail`, with `listComments()` and Sam's `addComment(body)` on the story. */
export async function renderThread(options) {
  const app = await renderItemDetail(options);
  return {
    ...app,
    listComments: () => Array.from(app.fakeApi.db.comments.values()),
    addComment: (body) => app.teammate.comments.create({ itemId: app.story.id, body }),
  };
}

export const findComment = (name) => screen.findByRole('article', { name });

export async function sendComment(text) {
  await fillField('Comment', text);
  await pressButton('Send comment');
}

/** Long-presses the comment whose label matches `name`. */
export async function openCommentMenu(name) {
  await fireEvent(await findComment(name), 'longPress');
}
