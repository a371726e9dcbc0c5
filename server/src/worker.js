// Stands in for `dist/worker.js` where the server runs from its source, as in tests.
import { tsImport } from 'tsx/esm/api';

await tsImport('./jobs.ts', import.meta.url);
