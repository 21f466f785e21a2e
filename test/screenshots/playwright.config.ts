import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({ ...baseConfig, testDir: '.', timeout: 300_000 });
