// Exports both phone bundles, and fails on anything in them or in the native configuration that a
// release must not have. Run it from the repository root.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {
  findBundleProblems,
  findPermissionProblems,
  type Bundle,
  type NativeConfig,
} from './release-rules';

type ManifestPermission = { $: { 'android:name': string } };
type IntrospectedConfig = {
  android: { blockedPermissions?: string[] };
  _internal: {
    modResults: {
      android: { manifest: { manifest: { 'uses-permission': ManifestPermission[] } } };
      ios: { infoPlist: object; entitlements: object };
    };
  };
};
type ExpoModules = { modules: { projects: { sourceDir: string }[] }[] };
type ReactNativeModules = {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
};
type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
};

const PROJECT_DIRECTORY = path.resolve('mobile');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;
/** From androidx.biometric, which expo-secure-store needs and only a Gradle build downloads. */
const MAVEN_PERMISSIONS = [
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

function runJsonCommand<Output>(...command: string[]): Output {
  const options = { cwd: PROJECT_DIRECTORY, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync('npx', [...command, '--json'], options)) as Output;
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function readLibraryPermissions(): string[] {
  const runAutolinking = <Output>(command: string): Output =>
    runJsonCommand<Output>('expo-modules-autolinking', command, '--platform', 'android');
  const { modules } = runAutolinking<ExpoModules>('resolve');
  const { dependencies } = runAutolinking<ReactNativeModules>('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...fs.readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN),
    ])
    .flatMap((match) => match.slice(1));
}

function readNativeConfig(): NativeConfig {
  const config = runJsonCommand<IntrospectedConfig>('expo', 'config', '--type', 'introspect');
  const { android, ios } = config._internal.modResults;
  return {
    androidPermissions: [
      ...android.manifest.manifest['uses-permission'].map(({ $ }) => $['android:name']),
      ...readLibraryPermissions(),
      ...MAVEN_PERMISSIONS,
    ],
    blockedPermissions: config.android.blockedPermissions ?? [],
    infoPlistKeys: Object.keys(ios.infoPlist),
    entitlementKeys: Object.keys(ios.entitlements),
  };
}

function exportBundles(): (Bundle & { platform: string })[] {
  const exportOptions = ['--source-maps', '--dump-assetmap', ...process.argv.slice(2)];
  execFileSync('npm', ['run', 'export', '--', ...exportOptions], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });

  const assetsByHash = readExportedJson<Record<string, { name: string }>>('assetmap.json');
  const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    sources: readExportedJson<{ sources: string[] }>(`${bundle}.map`).sources,
    fontNames: assets
      .filter(({ ext }) => ext === 'ttf' || ext === 'otf')
      .map((asset) => assetsByHash[path.basename(asset.path)]?.name ?? asset.path),
  }));
}

const problems = [
  ...findPermissionProblems(readNativeConfig()),
  ...exportBundles().flatMap((bundle) =>
    findBundleProblems(bundle).map((problem) => `${bundle.platform} bundle: ${problem}`),
  ),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The bundles and permissions passed the release check.');
}
