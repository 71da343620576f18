/* eslint-env node */
import { TurboModuleRegistry } from 'react-native';

// Like uuid, this fake reads 16 bytes from the `crypto` global.
jest.mock('uuid', () => ({
  v4: () =>
    Buffer.from(global.crypto.getRandomValues(new Uint8Array(16))).toString(
      'hex',
    ),
}));

test('uses the native random generator on an engine without crypto', () => {
  const nativeBytes = Buffer.alloc(16, 0xab);
  delete global.crypto;
  global.RN$Bridgeless = true;
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
    getRandomBase64: () => nativeBytes.toString('base64'),
  });
  const { createId } = require('./createId');

  expect(createId()).toBe(nativeBytes.toString('hex'));
});
