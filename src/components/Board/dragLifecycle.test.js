import * as reanimated from 'react-native-reanimated';

import * as dragLifecycle from './dragLifecycle';

// Jest runs worklets on the JavaScript thread, where a call to a plain function succeeds. On a
// phone that call throws, so this follows the closures that the Babel plugin recorded.
function listPlainFunctions(name, value) {
  if (typeof value !== 'function' || reanimated[name] === value) return [];
  if (!value.__workletHash) return [name];
  return Object.entries(value.__closure).flatMap((entry) => listPlainFunctions(...entry));
}

it.each(Object.entries(dragLifecycle))('%s calls only worklets', (name, worklet) => {
  expect(listPlainFunctions(name, worklet)).toEqual([]);
});
