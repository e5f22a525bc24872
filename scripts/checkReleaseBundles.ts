// Checks the output directory of `expo export --platform ios --platform android --source-maps`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { BACK_OFFICE_API_KEY, CONSUMER_API_KEY, DEMO_CREDENTIALS } from '../dev/credentials';

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e)\//;
// Proves that the source map's paths have the form that DEVELOPMENT_SOURCE expects.
const APP_SOURCE = /^\/?src\/App\.tsx$/;
const FORBIDDEN_TEXTS = [...Object.values(DEMO_CREDENTIALS), CONSUMER_API_KEY, BACK_OFFICE_API_KEY, 'daymark.preview'];

function listBundleProblems(bundlePath: string): string[] {
  const bundle = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${path.basename(bundlePath)}: ${bundle.length} bytes, ${sources.length} modules`);
  return [
    ...(sources.some((source) => APP_SOURCE.test(source)) ? [] : ['has no src/App.tsx in its source map']),
    ...(bundle.length > MAX_BUNDLE_BYTES ? [`has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`] : []),
    ...sources.filter((source) => DEVELOPMENT_SOURCE.test(source)).map((source) => `contains the module ${source}`),
    ...FORBIDDEN_TEXTS.filter((text) => bundle.includes(text)).map((text) => `contains the text "${text}"`),
  ];
}

const [outputDirectory = 'dist'] = process.argv.slice(2);
const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  for (const problem of listBundleProblems(path.join(outputDirectory, fileMetadata[platform].bundle))) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}
