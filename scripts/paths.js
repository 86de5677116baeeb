import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const FRONTEND = path.join(ROOT, 'frontend');
export const MODULES = path.join(ROOT, 'node_modules');
