import { findBundleProblems, findPermissionProblems } from './release-rules';

const CLEAN_BUNDLE = {
  sources: [
    '/mobile/index.tsx',
    '/node_modules/moment/moment.js',
    '/node_modules/lodash/chunk.js',
    '/node_modules/zod/v3/locales/en.js',
    '/node_modules/expo/src/dev/index.ts',
  ],
  fontNames: ['Inter_400Regular', 'Ionicons'],
};

const CLEAN_CONFIG = {
  androidPermissions: ['android.permission.INTERNET', 'android.permission.USE_BIOMETRIC'],
  blockedPermissions: ['android.permission.USE_BIOMETRIC'],
  infoPlistKeys: ['CFBundleName'],
  entitlementKeys: [],
};

test('accepts a clean bundle and configuration', () => {
  expect(findBundleProblems(CLEAN_BUNDLE)).toEqual([]);
  expect(findPermissionProblems(CLEAN_CONFIG)).toEqual([]);
});

test.each([
  '/dev/demo/demo-data.ts',
  '/mobile/test/seed.ts',
  '/mobile/app/index.test.tsx',
  '/node_modules/moment/locale/de.js',
  '/node_modules/moment/min/moment-with-locales.js',
  '/node_modules/zod/v4/locales/de.js',
  '/node_modules/lodash/lodash.js',
])('rejects a bundle that holds %s', (source) => {
  const bundle = { ...CLEAN_BUNDLE, sources: [...CLEAN_BUNDLE.sources, source] };
  expect(findBundleProblems(bundle)).toEqual([expect.stringContaining(source)]);
});

test('rejects an unused font', () => {
  expect(findBundleProblems({ ...CLEAN_BUNDLE, fontNames: ['Inter_900Black'] })).toEqual([
    'Font Inter_900Black is not in use',
  ]);
});

test('rejects source paths of an unknown form', () => {
  expect(findBundleProblems({ ...CLEAN_BUNDLE, sources: ['index.tsx'] })).toHaveLength(1);
});

test.each([
  [{ blockedPermissions: [] }, 'Android requests android.permission.USE_BIOMETRIC'],
  [{ infoPlistKeys: ['NSCameraUsageDescription'] }, 'iOS declares NSCameraUsageDescription'],
  [{ entitlementKeys: ['aps-environment'] }, 'iOS declares aps-environment'],
])('rejects a configuration with %j', (overrides, expectedProblem) => {
  expect(findPermissionProblems({ ...CLEAN_CONFIG, ...overrides })).toEqual([expectedProblem]);
});
