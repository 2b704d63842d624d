import { validateDescription, validateTitle } from './validation';

/** How each typed field of an item is normalized and validated before it is saved. */
export const TEXT_FIELD_RULES = {
  title: { normalize: (text) => text.replace(/[\r\n]+/g, ' ').trim(), validate: validateTitle },
  description: { normalize: (text) => text.trimEnd(), validate: validateDescription },
};
