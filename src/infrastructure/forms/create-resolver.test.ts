import { z } from 'zod';

import { createResolver } from './create-resolver';

const validateForm = createResolver(z.object({ name: z.string().trim().min(1, 'blank').min(2, 'short') }));

test('returns the parsed values of a valid form', () => {
  expect(validateForm({ name: ' Ana ' })).toEqual({ values: { name: 'Ana' }, errors: {} });
});

test('reports the first issue of a field', () => {
  expect(validateForm({ name: '' }).errors).toEqual({ name: { type: 'too_small', message: 'blank' } });
});
