import Type, { type Static, type TSchema } from 'typebox';

/** Returns a `$ref` to a shared schema that keeps the schema's static type. */
export function createRef<Schema extends TSchema>(
  schema: Schema & { $id?: string },
) {
  return Type.Unsafe<Static<Schema>>({ $ref: `${schema.$id}#` });
}

/** Uses `nullable`, because Ajv coerces `null` to `""` in a union of String and Null. */
export function createNullableString(options: { format?: string } = {}) {
  return Type.Unsafe<string | null>({
    type: 'string',
    nullable: true,
    ...options,
  });
}

export function createStringEnum<const Values extends readonly string[]>(
  values: Values,
  options: { $id?: string; default?: Values[number] } = {},
) {
  return Type.Unsafe<Values[number]>({
    type: 'string',
    enum: values,
    ...options,
  });
}

export function createListProperties<Item extends TSchema>(item: Item) {
  return {
    items: Type.Array(createRef(item)),
    nextCursor: createNullableString(),
  };
}

/** Stricter than `format: 'uuid'`, which accepts a `urn:uuid:` prefix. */
export const Id = Type.String({
  pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$',
});

export const IdParams = Type.Object({ id: Id });

export const DateTime = Type.String({ format: 'date-time' });

export const NullableDateTime = createNullableString({ format: 'date-time' });

export const Cursor = Type.String({ minLength: 1, maxLength: 4000 });

/** Rejects NUL, which PostgreSQL cannot store, and lone surrogates, which have no UTF-8 encoding. */
export function createText(limits: { minLength?: number; maxLength: number }) {
  return Type.String({ pattern: '^[^\\u0000\\p{Surrogate}]*$', ...limits });
}
