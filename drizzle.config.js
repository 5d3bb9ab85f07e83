import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  // This driver name selects migrations that Metro can bundle; it needs no Expo.
  driver: 'expo',
  schema: './src/store/database/schema.js',
  out: './src/store/database/migrations',
});
