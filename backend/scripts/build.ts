import path from 'node:path';
import { bundleBackend } from './bundle';

void bundleBackend(path.join(__dirname, '../src/index.ts'), path.join(__dirname, '../dist'));
