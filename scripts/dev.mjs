import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

import concurrently from 'concurrently';
import waitOn from 'wait-on';

const DEFAULT_DATABASE_URL = 'postgresql://localhost/framewalk_dev';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function checkServerPackages() {
  const { error, status } = spawnSync('poetry', ['run', 'python', '-c', 'import uvicorn'], {
    cwd: 'server',
  });
  if (error) {
    exitWithError(
      'Poetry is not on PATH. Install it: https://python-poetry.org/docs/#installation',
    );
  }
  if (status !== 0) {
    exitWithError("The server's packages are missing. Run: poetry -C server install");
  }
}

async function checkDatabaseServer() {
  const { hostname, port } = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  const isUnixSocket = hostname === '';
  if (isUnixSocket) {
    return;
  }
  const address = `${hostname}:${port || 5432}`;
  await waitOn({ resources: [`tcp:${address}`], timeout: 2000 }).catch(() =>
    exitWithError(
      `PostgreSQL does not answer at ${address}. Start it or set DATABASE_URL in .env.`,
    ),
  );
}

function checkPortIsFree({ port, portVariable }) {
  return new Promise((resolve) => {
    const server = createServer();
    server.on('error', () =>
      exitWithError(`Port ${port} is in use. Free it or set ${portVariable}.`),
    );
    server.listen(port, () => server.close(resolve));
  });
}

function defineServer(name, portVariable, defaultPort, command) {
  const port = Number(process.env[portVariable] || defaultPort);
  const url = `http://localhost:${port}`;
  return { name, portVariable, port, url, command: `${command} --port ${port}` };
}

async function printSummaryWhenReady(servers, apiUrl) {
  await waitOn({ resources: servers.map(({ port }) => `tcp:localhost:${port}`) });
  const response = await fetch(`${apiUrl}/dev/logins`);
  const logins = await response.json();
  console.log('\nFramewalk is running. Ctrl-C stops it.');
  servers.forEach(({ name, url }) => console.log(`  ${name.padEnd(8)} ${url}`));
  console.log('\nTest logins');
  logins.forEach(({ email, password, role }) => console.log(`  ${email}  ${password}  ${role}`));
}

if (existsSync('.env')) {
  process.loadEnvFile();
}

const apiOptions = process.argv.slice(2).join(' ');
const api = defineServer(
  'api',
  'API_PORT',
  8000,
  `poetry -C server run python -m dev ${apiOptions}`,
);
const servers = [
  defineServer('preview', 'PREVIEW_PORT', 5173, 'vite dev/preview --clearScreen false'),
  api,
];
if (!process.env.SKIP_METRO) {
  servers.push(defineServer('metro', 'METRO_PORT', 8081, 'npm --silent start --'));
}

// The preview reads the API's port from the environment.
process.env.API_PORT = String(api.port);

checkServerPackages();
await checkDatabaseServer();
await Promise.all(servers.map(checkPortIsFree));

const { result } = concurrently(
  servers.map(({ name, command }) => ({ name, command })),
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
printSummaryWhenReady(servers, api.url);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
