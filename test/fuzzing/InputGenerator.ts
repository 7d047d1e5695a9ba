import { receiptSchema } from '@wimpel/domain/receipts/receipt';
import { mapValues, memoize, range } from 'es-toolkit';

const MAX_ATTEMPTS = 30;

/** A leaf takes the first of these that its schema accepts. Add one if a new schema accepts none. */
const SAMPLE_VALUES = [
  1,
  2,
  1001,
  'Sample text',
  '1234',
  '73527',
  '12345678',
  'ABCDEFGH2345',
  '83085/12345',
  'sample@club.example',
  '2027-07-10',
  '2027-07-10T10:00:00.000Z',
  'Europe/Berlin',
  'printer.invalid',
  'https://node.invalid',
  'A'.repeat(43),
  'a'.repeat(64),
  null,
];

const findSampleValue = memoize((schema) => SAMPLE_VALUES.find((value) => schema.safeParse(value).success));

/** Generates values that a zod schema accepts. */
export class InputGenerator {
  /**
   * An id whose field name contains a key of `idsByName` names an existing entity.
   * `receipt` serves as a template, because generated amounts would never add up.
   */
  constructor(random, { idsByName, receipt }) {
    Object.assign(this, { random, idsByName, receipt });
  }

  /** Throws if no attempt satisfies the refinements of `schema`. */
  generateValue(schema, fieldName = '') {
    if (schema === receiptSchema) return receiptSchema.parse({ ...this.receipt, id: this.random.drawId() });

    let value;
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      value = this.generateCandidate(schema, fieldName);
      if (!schema.def.checks || schema.safeParse(value).success) return value;
    }
    throw new Error(`no valid value for fieldName "${fieldName}": ${schema.safeParse(value).error.message}`);
  }

  generateCandidate(schema, fieldName) {
    const { random } = this;
    switch (schema.type) {
      case 'object':
        return mapValues(schema.shape, (fieldSchema, key) => this.generateValue(fieldSchema, key));
      case 'record':
        return Object.fromEntries(
          (schema.keyType.options ?? []).map((key) => [key, this.generateValue(schema.valueType, key)]),
        );
      case 'array':
        return range(random.drawItem([0, 1, 1, 1, 2])).map(() => this.generateValue(schema.element, fieldName));
      case 'union':
        return this.generateValue(random.drawItem(schema.options), fieldName);
      case 'nullable':
        return random.drawBoolean() ? null : this.generateCandidate(schema.unwrap(), fieldName);
      case 'optional':
      case 'default':
        return random.drawBoolean() ? undefined : this.generateCandidate(schema.unwrap(), fieldName);
      case 'enum':
        return random.drawItem(schema.options);
      case 'literal':
        return random.drawItem([...schema.values]);
      case 'boolean':
        return random.drawBoolean();
      default:
        if (schema.format === 'uuid') return this.drawId(fieldName);
        return findSampleValue(schema);
    }
  }

  drawId(fieldName) {
    const name = Object.keys(this.idsByName).find((candidate) => fieldName.toLowerCase().includes(candidate));
    return name ? this.random.drawItem(this.idsByName[name]) : this.random.drawId();
  }
}
