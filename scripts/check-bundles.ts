/** Checks the output of `expo export --source-maps` in `dist/`. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

type PlatformMetadata = { bundle: string; assets: { ext: string }[] };

const MAX_BUNDLE_BYTE_COUNT = 8_000_000;
/** Four weights of Inter and the icon font. */
const EXPECTED_FONT_COUNT = 5;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|scripts|node_modules\/sql\.js)\//;

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(`dist/${relativePath}`, 'utf8'));
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
  'metadata.json',
);
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const byteCount = statSync(`dist/${bundle}`).size;
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;

  assert.ok(
    byteCount < MAX_BUNDLE_BYTE_COUNT,
    `Bundle too large: platform=${platform}, byteCount=${byteCount}`,
  );
  assert.ok(
    sources.includes('/src/register-app.tsx'),
    `Unexpected source paths: platform=${platform}`,
  );
  assert.deepEqual(developmentSources, []);
  assert.equal(fontCount, EXPECTED_FONT_COUNT);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${fontCount} fonts`);
}
