// Generates the app's API types and input limits from the server's OpenAPI file.
import { readFile, writeFile } from 'node:fs/promises';
import openapiTS, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const SOURCE_PATH = 'server/openapi.yaml';
const HEADER = `// Generated from ${SOURCE_PATH} by \`npm run generate\`. Do not edit.\n`;
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];

type Properties = Record<string, Record<string, unknown>>;

function pickLimits(properties: Properties): Properties {
  const entries = Object.entries(properties).map(([name, schema]): [string, Record<string, unknown>] => [
    name,
    Object.fromEntries(Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword))),
  ]);
  return dropEmptyValues(entries);
}

function dropEmptyValues<Value extends object>(entries: [string, Value][]): Record<string, Value> {
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

async function generateFiles(): Promise<void> {
  const source = await readFile(SOURCE_PATH, 'utf8');
  await writeFile('src/lib/api/schema.gen.ts', HEADER + astToString(await openapiTS(source)));

  const schemas: Record<string, { properties?: Properties }> = parse(source).components.schemas;
  const limits = dropEmptyValues(
    Object.entries(schemas).map(([name, schema]) => [name, pickLimits(schema.properties ?? {})]),
  );
  await writeFile(
    'src/lib/api/limits.gen.ts',
    `${HEADER}export const limits = ${JSON.stringify(limits, null, 2)} as const;\n`,
  );
}

void generateFiles();
