import { MISSING_IN_HERMES } from './missingInHermes';

// ESLint checks only the app's source. Without these built-ins, the tests check its libraries too.
for (const path of MISSING_IN_HERMES) {
  const names = path.split('.');
  const owner = names.slice(0, -1).reduce((object, name) => object[name], globalThis);
  delete owner[names.at(-1)];
}
