const isTest = process.env.NODE_ENV === 'test';
// This plugin's current line is 0.4. Its 6.x releases are older, and ignore `include`.
const inlineBuildSettings = [
  'transform-inline-environment-variables',
  { include: ['RINGOUT_SERVER_URL', 'RINGOUT_SENTRY_DSN'] },
];

module.exports = {
  // NativeWind only adds styles, which Jest does not render.
  presets: ['module:@react-native/babel-preset', ...(isTest ? [] : ['nativewind/babel'])],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
    // Jest's cache would keep an earlier run's values, such as a test server's port.
    ...(isTest ? [] : [inlineBuildSettings]),
    // zod uses `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
