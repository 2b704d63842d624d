import '@testing-library/react-native/dont-cleanup-after-each';

import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// The library's own hook yields before it unmounts, so a list's timer could render outside act().
globalThis.IS_REACT_ACT_ENVIRONMENT = true;
afterEach(cleanup);

// The query persister cannot cancel its throttled write, whose timer would outlive the test file.
const queryTimers = [];
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});
afterAll(() => queryTimers.forEach((timer) => clearTimeout(timer)));
