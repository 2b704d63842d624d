import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const [playHaptic, expectedType] = Platform.select({
  android: [performAndroidHapticsAsync, 'long-press'],
  ios: [impactAsync, 'medium'],
});

it("marks a lift through the call that follows the system's haptics setting", async () => {
  await haptics.lift();

  expect(playHaptic).toHaveBeenCalledWith(expectedType);
});

it('resolves on a device without haptics', async () => {
  playHaptic.mockRejectedValueOnce(new Error('haptics are not supported'));

  await expect(haptics.drop()).resolves.toBeUndefined();
});
