import { AppError } from '../domain/common/AppError';
import { createErrorLogger } from './createErrorLogger';

const captureLog = error => {
  const entries = [];
  createErrorLogger(entry => entries.push(entry))(error);
  return entries.join();
};

test('logs the cause of an error', () => {
  const error = new AppError('write_failed', 'transaction failed', {
    cause: new Error('disk I/O error'),
  });

  expect(captureLog(error)).toContain('Caused by Error: disk I/O error');
});

test('logs the stack', () => {
  expect(captureLog(new TypeError('x'))).toContain('createErrorLogger.test.js');
});

test('ignores an AppError without a cause', () => {
  expect(captureLog(new AppError('offline', 'no connection'))).toBe('');
});

test.each([
  [
    'details',
    new AppError('write_failed', 'x', { nickname: 'Sky', cause: new Error() }),
  ],
  ['another property', Object.assign(new Error(), { config: { data: 'Sky' } })],
  ['quoted input', new SyntaxError('Unexpected token, "Sky" is not JSON')],
  ['a pattern', new SyntaxError('Invalid regular expression: /Sky(/')],
  ['input that resembles a stack frame', new Error('bad value\n  at Sky')],
])('omits user text in %s', (_, error) => {
  expect(captureLog(error)).not.toContain('Sky');
});
