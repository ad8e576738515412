import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** The parts of Expo's metadata.json for one platform. Paths are relative to the export. */
interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

const PLATFORMS = ['ios', 'android'] as const;
/** Guards against growth. The 5,000,000-byte target is not met; see docs/performance.md. */
const MAX_BUNDLE_BYTES = 5_500_000;
const MAX_ASSET_BYTES = 2_000_000;
/** Source maps list paths from the repository root, with a leading separator. */
const DEVELOPMENT_SOURCE_PATTERN = /^[/\\](bench|dev|test)[/\\]/;
/** A key of NativeWind's style data. Expo's tree shaking drops that data without an error. */
const COMPILED_STYLES_KEY = '$compiled';

const outputDirectory = process.argv[2] ?? 'dist';

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

function getByteCount(filePath: string): number {
  return statSync(path.join(outputDirectory, filePath)).size;
}

function reportResult(isPassing: boolean, description: string): void {
  console.log(`${isPassing ? 'PASS' : 'FAIL'} ${description}`);
  if (!isPassing) process.exitCode = 1;
}

function checkSize(label: string, byteCount: number, maxByteCount: number): void {
  const [actual, limit] = [byteCount, maxByteCount].map((count) => count.toLocaleString('en-US'));
  reportResult(byteCount <= maxByteCount, `${label}: ${actual} bytes (limit ${limit})`);
}

function checkPlatform(platform: string, { bundle, assets }: PlatformExport): void {
  checkSize(`${platform} Hermes bundle`, getByteCount(bundle), MAX_BUNDLE_BYTES);

  const assetByteCount = assets.reduce((sum, asset) => sum + getByteCount(asset.path), 0);
  checkSize(`${platform} fonts and images`, assetByteCount, MAX_ASSET_BYTES);

  const bytecode = readFileSync(path.join(outputDirectory, bundle));
  reportResult(bytecode.includes(COMPILED_STYLES_KEY), `${platform} compiled styles in the bundle`);

  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  reportResult(
    developmentSources.length === 0,
    `${platform} sources from bench/, dev/ or test/: ${developmentSources.join(', ') || 'none'}`,
  );
}

const { fileMetadata } = readJson<{
  fileMetadata: Record<(typeof PLATFORMS)[number], PlatformExport>;
}>('metadata.json');

for (const platform of PLATFORMS) checkPlatform(platform, fileMetadata[platform]);
