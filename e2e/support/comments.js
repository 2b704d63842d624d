import { getButton } from './buttons';

export const getCommentInput = (page) => page.getByRole('textbox', { name: 'Comment' });

export const getComment = (page, name) => page.getByRole('article', { name });

export async function sendComment(page, text) {
  await getCommentInput(page).fill(text);
  await getButton(page, 'Send comment').tap();
}

/** @param {{name: string, mimeType: string, buffer: Buffer}[] | string[]} files Contents or paths. */
export async function attachFiles(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach a photo or file').tap();
  await getButton(page, /^File,/).tap();
  await (await fileChooser).setFiles(files);
}
