import { fileURLToPath } from 'node:url';

// This file and the built bundles both sit one folder below the server's root.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
