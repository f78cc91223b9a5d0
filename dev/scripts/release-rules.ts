import { TYPOGRAPHY } from '@/constants/theme';

/** `sources` are the source map's paths, from the repository root: `/mobile/index.tsx`. */
export type Bundle = { sources: string[]; fontNames: string[] };

export type NativeConfig = {
  /** Requested by the app's manifest or by a library's. */
  androidPermissions: string[];
  blockedPermissions: string[];
  infoPlistKeys: string[];
  entitlementKeys: string[];
};

const ALLOWED_FONT_NAMES = new Set([
  ...Object.values(TYPOGRAPHY).map(({ fontFamily }) => fontFamily),
  'Ionicons',
  'MaterialCommunityIcons',
  // Unused, but expo-router imports it on Android and has no option to leave it out.
  'MaterialSymbols_400Regular',
]);

const ALLOWED_PERMISSIONS = new Set(['android.permission.INTERNET', 'android.permission.VIBRATE']);

const ENTRY_SOURCE = '/mobile/index.tsx';

const FORBIDDEN_SOURCES = [
  { pattern: /^\/(dev|e2e|mobile\/test)\/|^\/mobile\/.*\.test\.tsx?$/, kind: 'development code' },
  { pattern: /\/node_modules\/moment\/.*locale/, kind: 'a moment locale' },
  // The entries `zod` and `zod/mini` import every locale; `zod/v3` has only English.
  { pattern: /\/node_modules\/zod\/.*\/locales\/(?!en\.)/, kind: 'a zod locale' },
  { pattern: /\/node_modules\/lodash\/lodash\.js$/, kind: 'the whole of lodash' },
];

export function findBundleProblems({ sources, fontNames }: Bundle): string[] {
  const sourceProblems = FORBIDDEN_SOURCES.flatMap(({ pattern, kind }) =>
    sources.filter((source) => pattern.test(source)).map((source) => `${source} is ${kind}`),
  );
  const fontProblems = fontNames
    .filter((name) => !ALLOWED_FONT_NAMES.has(name))
    .map((name) => `Font ${name} is not in use`);
  // The patterns would match nothing if the form of the paths changed.
  const entryProblems = sources.includes(ENTRY_SOURCE) ? [] : [`sources lacks ${ENTRY_SOURCE}`];
  return [...sourceProblems, ...fontProblems, ...entryProblems];
}

export function findPermissionProblems(config: NativeConfig): string[] {
  const androidProblems = [...new Set(config.androidPermissions)]
    .filter((name) => !ALLOWED_PERMISSIONS.has(name) && !config.blockedPermissions.includes(name))
    .map((name) => `Android requests ${name}`);
  const iosProblems = [
    ...config.infoPlistKeys.filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key)),
    ...config.entitlementKeys,
  ].map((key) => `iOS declares ${key}`);
  return [...androidProblems, ...iosProblems];
}
