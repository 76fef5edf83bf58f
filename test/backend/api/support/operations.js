import { readFileSync } from 'node:fs';
import { parse as parseYaml } from 'yaml';

const DEFAULT_MAX_BODY_BYTES = 32_768;
const openApi = parseYaml(
  readFileSync(new URL('../../../../docs/openapi.yaml', import.meta.url), 'utf8'),
);

/** Returns `node` with each $ref replaced by its target, and each allOf merged into one schema. */
function resolveNode(node) {
  if (Array.isArray(node)) return node.map(resolveNode);
  if (node === null || typeof node !== 'object') return node;
  if (node.$ref) {
    const [section, name] = node.$ref.split('/').slice(-2);
    return resolveNode(openApi.components[section][name]);
  }
  const entries = Object.entries(node).map(([key, value]) => [key, resolveNode(value)]);
  const { allOf = [], ...fields } = Object.fromEntries(entries);
  return allOf.reduce(
    (schema, base) => ({
      ...base,
      ...schema,
      properties: { ...base.properties, ...schema.properties },
    }),
    fields,
  );
}

/** Returns one object schema for the `parameters` at `location`. An object parameter is exploded. */
function buildParameterSchema(parameters, location) {
  const properties = parameters
    .filter((parameter) => parameter.in === location)
    .map(({ name, schema }) => schema.properties ?? { [name]: schema });
  return { type: 'object', properties: Object.assign({}, ...properties) };
}

function describeOperation(path, method, definition) {
  const { operationId, security, parameters = [], requestBody, responses } = definition;
  const body = requestBody?.content['application/json'];
  const [successStatus] = Object.keys(responses);
  return {
    id: operationId,
    name: `${method} ${path}`,
    method,
    path,
    access: security ? (security[0].session[0] ?? 'user') : 'anyone',
    inputSchemas: {
      params: buildParameterSchema(parameters, 'path'),
      query: buildParameterSchema(parameters, 'query'),
      ...(body && { body: body.schema }),
    },
    exampleInput: {
      query: parameters.find(({ example }) => example)?.example,
      body: body?.example,
    },
    maxBodyBytes: requestBody && (requestBody['x-max-bytes'] ?? DEFAULT_MAX_BODY_BYTES),
    successStatus: Number(successStatus),
    replySchema: responses[successStatus].content?.['application/json']?.schema,
  };
}

/** Every operation of docs/openapi.yaml. */
export const OPERATIONS = Object.entries(resolveNode(openApi.paths)).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, definition]) =>
    describeOperation(path, method.toUpperCase(), definition),
  ),
);

export function getOperation(name) {
  return OPERATIONS.find((operation) => operation.name === name);
}
