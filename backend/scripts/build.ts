import { cpSync, existsSync } from 'node:fs';
import path from 'node:path';
import { bundleBackend } from './bundle';

const outputDirectory = path.join(__dirname, '../dist');
const settingsFile = path.join(__dirname, '../.env');

// The Firebase CLI reads the Functions' settings from the directory that it deploys.
if (existsSync(settingsFile)) cpSync(settingsFile, path.join(outputDirectory, '.env'));
void bundleBackend(path.join(__dirname, '../src/index.ts'), outputDirectory);
