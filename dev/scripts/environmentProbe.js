// Bundled by checkBuildSettings.ts. Only the first two variables are build settings.
module.exports = [
  process.env.RINGOUT_SERVER_URL,
  process.env.RINGOUT_SENTRY_DSN,
  process.env.SENTRY_AUTH_TOKEN,
];
