import fc from 'fast-check';

/** Set GUARD_SEED to try other input. */
let seed = Number(process.env.GUARD_SEED ?? 1);

export const draw = <Value>(source: fc.Arbitrary<Value>, count: number) =>
  fc.sample(source, { seed: seed++, numRuns: count });

export const pick = <Value>(values: Value[], count: number) =>
  draw(
    fc.shuffledSubarray(values, { minLength: count, maxLength: count }),
    1,
  )[0];

const UNSTORABLE = ['a\0b', 'a\ud800b'];

const ODD_TEXT = [
  '',
  ' \t\n',
  '__proto__',
  'constructor',
  `'"\\%_{,}`,
  '\u202e👩🏽‍🔧İß\u0301\uffff',
  '١٢٣٤٥٦٧-٤',
  'a\r\nb',
  '../..',
];

const ODD_TIMES = [
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999999999-23:59',
  '9999-12-31T23:59:59Z',
  '2027-02-30T00:00:00Z',
];

const ODD_NUMBERS = [
  0,
  -1,
  0.1,
  5e-324,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 63),
  1e308,
];

const OTHER_TYPES = [undefined, null, true, 7, 'x', [], {}, [[]], [null]];

const variants = (schema: any): any[] =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(variants) ?? [schema];

/** Values on and past the edges that the schema states, and some that no schema foresees. */
function edgesOf(schema: any): unknown[] {
  const { type, format, pattern, enum: allowed, maxLength = 2000 } = schema;
  if (allowed) return [...allowed, '__proto__'];
  if (format === 'date-time') return ODD_TIMES;
  if (format === 'date') return ODD_TIMES.map(time => time.slice(0, 10));
  if (type === 'string') {
    return [
      ...UNSTORABLE,
      ...pick(ODD_TEXT, 3),
      ...draw(fc.string({ unit: 'binary', minLength: 1 }), 1),
      ...(pattern ? draw(fc.stringMatching(new RegExp(pattern)), 2) : []),
      '9'.repeat(15),
      '界'.repeat(maxLength),
      '界'.repeat(maxLength + 1),
    ];
  }
  if (type !== 'number' && type !== 'integer') return [];
  const { minimum = 0, maximum = 0 } = schema;
  return [minimum, minimum - 1, maximum, maximum + 1, ...pick(ODD_NUMBERS, 4)];
}

/** `right` with one part, at any depth that the schema has, made wrong. */
export function* spoil(schema: any, right?: any): Generator<unknown> {
  yield* pick(OTHER_TYPES, 2);
  for (const variant of variants(schema)) {
    yield* edgesOf(variant);
    for (const [name, part] of Object.entries(variant.properties ?? {})) {
      for (const wrong of spoil(part, right?.[name]))
        yield { ...right, [name]: wrong };
    }
    if (variant.items) {
      const [first, ...rest] = right ?? [];
      yield [first, first];
      for (const wrong of spoil(variant.items, first)) yield [wrong, ...rest];
    }
  }
}

/** Wrong values of a parameter, as they stand in an address. */
export function spoilParameter(schema: any) {
  const encoded = [...spoil(schema)].map(value =>
    encodeURIComponent(Buffer.from(String(value)).toString()),
  );
  return [...encoded, '%', '%ED%A0%80', '1e3', '2147483648'];
}

/** Cursors shaped like the one that a list gave, with one part wrong. */
export function forgeCursors(given: string | undefined) {
  const key = given && JSON.parse(Buffer.from(given, 'base64url').toString());
  const parts = [...UNSTORABLE, ...ODD_TIMES, ...ODD_NUMBERS, '', null];
  const keys = Array.isArray(key)
    ? key.flatMap((_, place) =>
        parts.map(part => Object.assign([...key], { [place]: part })),
      )
    : parts;
  return keys.map(each =>
    Buffer.from(JSON.stringify(each)).toString('base64url'),
  );
}

const JSON_TYPE = 'application/json';

export const BROKEN_BODIES = [
  [JSON_TYPE, ''],
  [JSON_TYPE, '{"id":'],
  [JSON_TYPE, '{"__proto__":{"a":1}}'],
  [JSON_TYPE, '[{"amountClp":1e999}]'],
  [JSON_TYPE, '['.repeat(20_000) + ']'.repeat(20_000)],
  [JSON_TYPE, Buffer.from([0x22, 0xff, 0xfe, 0x22])],
  ['text/plain', 'hola'],
  ['application/xml', '<a/>'],
  ['application/x-www-form-urlencoded', 'token_ws=%00&token_ws=%'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b\r\ncontent-disposition: form'],
  [';;', '{}'],
] as const;

export const ODD_HEADERS: Record<string, string>[] = [
  { authorization: 'Bearer' },
  { authorization: `Bearer ${'ÿ'.repeat(4000)}` },
  { 'accept-encoding': 'nothing;q=x, *;q=0', accept: '/', range: 'bytes=9-1' },
  { 'content-encoding': 'gzip', 'x-forwarded-for': 'nowhere, ,' },
];
