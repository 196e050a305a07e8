/** Environment variables of the build, inlined by Babel. */
declare const process: {
  env: Record<'RINGOUT_SERVER_URL' | 'RINGOUT_SENTRY_DSN', string | undefined>;
};

export function getBuildSettings(): { serverUrl: string; sentryDsn: string | undefined } {
  const serverUrl = process.env.RINGOUT_SERVER_URL;
  if (!serverUrl) {
    throw new Error('RINGOUT_SERVER_URL was not set when this bundle was built.');
  }
  return { serverUrl: serverUrl.replace(/\/$/, ''), sentryDsn: process.env.RINGOUT_SENTRY_DSN };
}
