import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  // drizzle-kit's name for its React Native output (drizzle/migrations.js). No Expo package is used.
  driver: 'expo',
  casing: 'snake_case',
  schema: './src/shared/database/schema/*.ts',
  out: './drizzle',
});
