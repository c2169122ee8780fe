import * as z from 'zod';
import type { NumberType } from './numbers';

type Schema = z.core.JSONSchema.JSONSchema;

export type CellType =
  | NumberType
  | 'text'
  | 'choice'
  | 'flag'
  | 'list'
  | 'date'
  | 'month'
  | 'instant'
  | 'instantOrDate';

/** One value of a record, as a column can hold it. */
export interface Field {
  /** `dueDate`, or `vat.netClp` for a nested one. */
  path: string;
  parent?: string;
  name: string;
  type: CellType;
  required: boolean;
  /** Whether it belongs to a list of objects, which takes a row for each. */
  repeats: boolean;
  choices: string[];
  /** Other headers that mean it. */
  aliases: string[];
}

export interface Layout {
  /** The field that tells one record from another. */
  key: string;
  fields: Field[];
}

export interface LayoutHints {
  key: string;
  /** By path, separated by commas. */
  aliases?: Record<string, string>;
  /** By path, where the schema cannot say it. */
  types?: Record<string, CellType>;
}

function typeOf({ type, format, enum: choices }: Schema): CellType {
  if (choices) return 'choice';
  if (format === 'date') return 'date';
  if (format === 'date-time') return 'instant';
  if (type === 'integer') return 'whole';
  if (type === 'number') return 'decimal';
  if (type === 'boolean') return 'flag';
  return type === 'array' ? 'list' : 'text';
}

/** The columns of a record, taken from its API schema so that the two cannot drift apart. */
export function layoutOf(record: z.ZodType, hints: LayoutHints): Layout {
  function fieldsOf(
    { properties = {}, required = [] }: Schema,
    within?: Pick<Field, 'parent' | 'required' | 'repeats'>,
  ): Field[] {
    return Object.entries(properties).flatMap(([name, property]) => {
      // A nullable field lists its own type first.
      const schema = (property as Schema).anyOf?.[0] ?? (property as Schema);
      const inner = (schema.items ?? schema) as Schema;
      const isRequired = required.includes(name) && within?.required !== false;
      if (inner.properties) {
        const repeats = schema.type === 'array';
        return fieldsOf(inner, { parent: name, required: isRequired, repeats });
      }
      const path = within ? `${within.parent}.${name}` : name;
      return {
        path,
        parent: within?.parent,
        name,
        type: hints.types?.[path] ?? typeOf(schema),
        required: isRequired,
        repeats: within?.repeats ?? false,
        choices: (schema.enum ?? []) as string[],
        aliases: hints.aliases?.[path]?.split(', ') ?? [],
      };
    });
  }
  const schema = z.toJSONSchema(record, { io: 'input' });
  return { key: hints.key, fields: fieldsOf(schema) };
}
