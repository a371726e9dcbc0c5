import './build.mjs';

// In this process, so that Ctrl+C and a service manager's signal reach the server itself.
process.argv.splice(2, Infinity, 'demo');
await import('../server/bin/service-companion.js');
