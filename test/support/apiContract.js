import fs from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

const CONTRACT_PATH = path.join(__dirname, '../../server/api/openapi.yaml');

/** OpenAPI 3.0's `nullable` is not JSON Schema. */
const convertNullable = (_key, value) => {
  if (!value?.nullable) {
    return value;
  }
  return { anyOf: [{ ...value, nullable: undefined }, { type: 'null' }] };
};

const contract = parse(fs.readFileSync(CONTRACT_PATH, 'utf8'), convertNullable);
const ajv = addFormats(new Ajv({ strict: false })).addSchema(contract, 'api');

export const API_SCHEMAS = contract.components.schemas;

/** `definition` is an OpenAPI request body or response. Returns null for a valid `body`. */
const findBodyViolation = (definition, body) => {
  if (!definition.content) {
    return body ? 'unexpected body' : null;
  }
  const { $ref } = definition.content['application/json'].schema;
  return ajv.validate(`api${$ref}`, body) ? null : ajv.errorsText();
};

export const findRequestViolation = (route, body) =>
  findBodyViolation(contract.paths[route].post.requestBody, body);

export const findResponseViolation = (route, { status, data }) => {
  const response = contract.paths[route].post.responses[status];
  if (!response) {
    return `undocumented status ${status}`;
  }
  const definition = response.$ref
    ? contract.components.responses[path.basename(response.$ref)]
    : response;
  return findBodyViolation(definition, data);
};
