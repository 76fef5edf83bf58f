function listNestedFields(schema, keyPath) {
  const { properties = {}, items } = schema.anyOf?.[0] ?? schema;
  const children = items ? [[0, items]] : Object.entries(properties);
  return children.flatMap(([key, childSchema]) => [
    { keyPath: [...keyPath, key], schema: childSchema.anyOf?.[0] ?? childSchema },
    ...listNestedFields(childSchema, [...keyPath, key]),
  ]);
}

/** Returns { keyPath, schema } for each input of `operation`, such as ['body', 'texts', 0]. */
export function listInputFields({ inputSchemas }) {
  return Object.entries(inputSchemas).flatMap(([key, schema]) => listNestedFields(schema, [key]));
}

export function getField(input, keyPath) {
  return keyPath.reduce((parent, key) => parent?.[key], input);
}

/** Returns a copy of `input` with `value` at `keyPath`. */
export function replaceField(input, keyPath, value) {
  if (keyPath.length === 0) return value;
  const [key, ...childPath] = keyPath;
  const child = replaceField(input?.[key], childPath, value);
  return key === 0 ? [child] : { ...input, [key]: child };
}

const VIOLATION_BUILDERS = {
  minLength: (length) => '1'.repeat(length - 1),
  maxLength: (length, validText) => (validText ?? '').padEnd(length + 1, 'a'),
  minimum: (minimum) => minimum - 1,
  maximum: (maximum) => maximum + 1,
  minItems: (count, validItems) => Array(count - 1).fill(validItems[0]),
  maxItems: (count, validItems) => Array(count + 1).fill(validItems[0] ?? 'a'),
  enum: () => 'NotInEnum',
};

/** Returns [keyword, value] for each limit of `schema`, with a value just past that limit. */
export function listLimitViolations(schema, validValue) {
  return Object.entries(VIOLATION_BUILDERS)
    .filter(([keyword]) => keyword in schema)
    .map(([keyword, buildViolation]) => [keyword, buildViolation(schema[keyword], validValue)]);
}

export function hasLimit(schema) {
  return Object.keys(VIOLATION_BUILDERS).some((keyword) => keyword in schema);
}
