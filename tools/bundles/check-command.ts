import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
const NON_PRODUCTION_SOURCE = /^\/?(dev|tests|tools|benchmarks)\//;

for (const platform of ['ios', 'android']) {
  const directory = join('dist/native/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`No Hermes bundle in ${directory}`);

  const byteCount = statSync(join(directory, fileName)).size;
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(join(directory, `${fileName}.map`), 'utf8')
  );
  const straySource = sources.find((source) =>
    NON_PRODUCTION_SOURCE.test(source)
  );
  if (!sources.includes('/src/main.tsx'))
    throw new Error(`The ${platform} source map lacks "/src/main.tsx"`);
  if (straySource)
    throw new Error(`The ${platform} bundle contains "${straySource}"`);
  if (byteCount > MAX_BUNDLE_BYTES)
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes, above the limit of ${MAX_BUNDLE_BYTES}`
    );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(1)} MB, production sources only`
  );
}
