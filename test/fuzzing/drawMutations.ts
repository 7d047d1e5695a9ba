import { partition, range, uniqBy } from 'es-toolkit';
import { set } from 'es-toolkit/compat';

const DRAWS_PER_MUTATION = 10;

const INVALID_VALUES = [
  ...[
    '',
    ' ',
    '\u0000',
    'a\u0000b',
    '\ud800',
    'a\udfffb',
    '%',
    "'\\",
    '../..',
    '__proto__',
    '🍺'.repeat(20),
    'x'.repeat(5000),
  ],
  ...[0, -1, 0.5, 32_768, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, -Number.MAX_SAFE_INTEGER, 1e308, '1e999'],
  ...['2027-02-30', '0000-01-01', '2999-12-31', '9999-12-31', '2027-07-10T25:61:00.000Z'],
  ...['0000-01-01T00:00:00.000Z', '1000-01-01T00:00:00.000Z', '2999-12-31T23:59:59.999Z'],
  ...[undefined, null, true, [], [null], ['a', 'b'], {}, { '\u0000': '\ud800' }],
  ...['00000000-0000-0000-0000-000000000000', 'ABCDEF00-0000-4000-8000-000000000000'],
];

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

function drawMutation(random, schema, validInput) {
  const path = random.drawItem(listPaths(validInput));
  const value = random.drawItem(INVALID_VALUES);
  const input = set(validInput, path, value);
  return {
    description: `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}`,
    input,
    isValid: schema.safeParse(input).success,
    isInUrl: ['params', 'query'].includes(path[0]),
  };
}

/**
 * Returns inputs in which one value is replaced. Most replacements end at `schema`, so it picks up to
 * `acceptedCount` that pass it and reach the handler, and `refusedCount` that do not.
 * Throws if the input of `generateInput` is invalid to begin with.
 */
export function drawMutations({ random, schema, generateInput, acceptedCount, refusedCount }) {
  schema.parse(generateInput());
  const draws = range(acceptedCount * DRAWS_PER_MUTATION).map(() => drawMutation(random, schema, generateInput()));
  const [accepted, refused] = partition(
    uniqBy(draws, (mutation) => mutation.description),
    (mutation) => mutation.isValid,
  );
  return [...accepted.slice(0, acceptedCount), ...refused.slice(0, refusedCount)];
}
