import { buildServer, buildWebApp } from './builds.mjs';
import { installPackages } from './steps.mjs';

await installPackages();
await buildServer();
if (!process.argv.includes('--server-only')) await buildWebApp();
