declare module '*/drizzle/migrations' {
  const bundle: import('@/shared/database/openDatabase').MigrationBundle;
  export default bundle;
}
