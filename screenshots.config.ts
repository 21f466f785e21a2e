import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig({ ...baseConfig, testDir: 'test/screenshots', timeout: 300_000 });
