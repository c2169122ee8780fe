import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config';

export default defineConfig(journeys, {
  testDir: '.',
  testMatch: 'readme.ts',
  use: { viewport: { width: 360, height: 720 }, deviceScaleFactor: 1.5 },
});
