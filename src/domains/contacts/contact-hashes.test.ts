import { hashContact } from './contact-hashes';
import vectors from '../../../server/apps/contacts/tests/identifier_vectors.json';

async function getHash(fields, region = undefined) {
  const [identifier] = await hashContact({ name: '', emails: [], phoneNumbers: [], ...fields }, region);
  return identifier?.hash ?? null;
}

test.each(vectors.phoneNumbers)('$text in $region hashes as $expectedValue', async ({ text, region, expectedHash }) => {
  expect(await getHash({ phoneNumbers: [text] }, region ?? undefined)).toBe(expectedHash);
});

test.each(vectors.emails)('$text hashes as $expectedValue', async ({ text, expectedHash }) => {
  expect(await getHash({ emails: [text] })).toBe(expectedHash);
});
