import { appendSigner, setSequential, swapSigners, toggleParallelWithPrevious } from './signer-order';

/** "a1 b2" stands for signer a with order 1 and signer b with order 2. */
function parseEntries(text) {
  return text.split(' ').map(([email, order]) => ({ email, order: Number(order) }));
}

test('a new signer goes last', () => {
  expect(appendSigner(parseEntries('a1'), { email: 'b' })).toEqual(parseEntries('a1 b2'));
});

test('a new signer joins signers who all sign in parallel', () => {
  expect(appendSigner(parseEntries('a1 b1'), { email: 'c' })).toEqual(parseEntries('a1 b1 c1'));
});

test('swapped signers exchange their orders', () => {
  expect(swapSigners(parseEntries('a1 b2 c2'), 1, 0)).toEqual(parseEntries('b1 a2 c2'));
});

test('joining the previous signer moves the later ones up', () => {
  expect(toggleParallelWithPrevious(parseEntries('a1 b2 c3'), 1)).toEqual(parseEntries('a1 b1 c2'));
});

test('leaving the previous signer moves the later ones down', () => {
  expect(toggleParallelWithPrevious(parseEntries('a1 b1 c2'), 1)).toEqual(parseEntries('a1 b2 c3'));
});

test('turning the order off gives every signer the same one', () => {
  expect(setSequential(parseEntries('a1 b2 c3'), false)).toEqual(parseEntries('a1 b1 c1'));
});
