import { readFileSync } from 'node:fs';

import { getErrorMessage } from './error-messages';
import { en } from './locales/en';

function readErrorCodes() {
  const schema = readFileSync(`${__dirname}/../api/generated/schema.ts`, 'utf8');
  return /^ +ErrorCode: (.*);$/m.exec(schema)[1].match(/\w+/g);
}

test('every error code of the API has a message', () => {
  const messageKeys = Object.keys(en.errors);

  const missingCodes = readErrorCodes().filter(
    (code) => !messageKeys.some((key) => key === code || key.startsWith(`${code}_`)),
  );

  expect(missingCodes).toEqual([]);
});

test('an unknown error gets the general message', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(en.errors.server_error);
});
