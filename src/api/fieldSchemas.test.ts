import {
  createRecordSchema,
  createTimestampSchema,
  idSchema,
  isoDateSchema,
  latitudeSchema,
  parseRecord,
  textSchema,
} from './fieldSchemas';

describe('createTimestampSchema', () => {
  const schema = createTimestampSchema('Europe/Paris');

  test.each([
    '2027-01-15T10:00:00Z',
    '2027-01-15T10:00:00.000000Z',
    '2027-01-15T12:00+02:00',
    '2027-01-15T05:00:00-0500',
  ])('applies the offset of %s', text => {
    expect(parseRecord(schema, text)).toBe(Date.UTC(2027, 0, 15, 10));
  });

  test.each(['2027-01-15T11:00:00', '2027-01-15 11:00'])(
    "reads %s in the operator's zone",
    text => {
      expect(parseRecord(schema, text)).toBe(Date.UTC(2027, 0, 15, 10));
    },
  );

  test.each(['2027-02-30T10:00:00Z', '15/01/2027', '', 1800000000, null])(
    'rejects %j',
    value => {
      expect(parseRecord(schema, value)).toBeUndefined();
    },
  );
});

test('converts a numeric id to a string', () => {
  expect(parseRecord(idSchema, 42)).toBe('42');
});

test.each(['', null, true, {}])('rejects %j as an id', value => {
  expect(parseRecord(idSchema, value)).toBeUndefined();
});

test.each([undefined, null])('reads %j as empty text', value => {
  expect(parseRecord(textSchema, value)).toBe('');
});

test('reads a latitude from a string', () => {
  expect(parseRecord(latitudeSchema, '52.5')).toBe(52.5);
});

test.each([90.1, '', '52,5', null, [52]])('rejects %j as a latitude', value => {
  expect(parseRecord(latitudeSchema, value)).toBeUndefined();
});

test('rejects a date that does not exist', () => {
  expect(parseRecord(isoDateSchema, '2027-02-29')).toBeUndefined();
});

test('rejects a deeply nested value without overflowing the stack', () => {
  const nested = JSON.parse('['.repeat(100_000) + ']'.repeat(100_000));

  expect(parseRecord(textSchema, nested)).toBeUndefined();
});

test('ignores an unknown field named "constructor"', () => {
  const schema = createRecordSchema({ id: idSchema });

  expect(parseRecord(schema, { id: 'A', constructor: 1 })).toEqual({ id: 'A' });
});
