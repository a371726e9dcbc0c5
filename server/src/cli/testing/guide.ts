import { ok } from 'node:assert';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { drawPortrait } from '../../demo/portraits';
import { scratchFolder } from '../../imports/testing/files';
import { serverPath } from '../../paths';
import { startMailServer } from '../../platform/testing/mailServer';
import { postgresProgram, startCluster } from '../../testing/postgres';

const GUIDE = ['backup', 'operations']
  .map((page) => readFileSync(serverPath(`../docs/${page}.md`), 'utf8'))
  .join('');

/** The shell commands under one of the guide's headings. */
function commandsUnder(heading: string) {
  const section = GUIDE.split(/^#+ /m).find((part) => part.startsWith(`${heading}\n`));
  const blocks = [...(section ?? '').matchAll(/```sh\n(.*?)```/gs)];
  ok(blocks.length > 0, `The guide has no commands under "${heading}"`);
  return blocks.map(([, commands]) => commands).join('');
}

function replaced(script: string, example: string, ours: string) {
  ok(script.includes(example), `The guide no longer has ${example}`);
  return script.replace(example, ours);
}

/**
 * An operator's machine: a PostgreSQL and a mail server of its own, the command, and a folder with
 * the sample files. The guide's database and settings are made; only their two addresses differ.
 */
export async function setUpByTheGuide() {
  const [cluster, mail] = await Promise.all([startCluster({ fsync: 'off' }), startMailServer()]);
  const { host, hostname, port } = new URL(cluster.url);
  const folder = scratchFolder();
  cpSync(serverPath('assets/demo'), folder.path, { recursive: true });
  folder.write('photos/00100001.png', await drawPortrait('guide', { feminine: false }));
  symlinkSync(serverPath('bin/service-companion.js'), join(folder.path, 'service-companion'));

  const programs = [folder.path, dirname(process.execPath), dirname(postgresProgram('psql'))];
  const env = {
    PATH: [...programs, process.env.PATH].join(delimiter),
    PGHOST: hostname,
    PGPORT: port,
    PGUSER: 'postgres',
    PORT: '0',
  };
  const bash = (script: string) => spawn('bash', ['-euc', script], { cwd: folder.path, env });
  const withSettings = (script: string) => commandsUnder('Load the settings') + script;

  async function run(script: string) {
    const child = bash(script);
    const [[code], stdout, stderr] = await Promise.all([
      once(child, 'close'),
      text(child.stdout),
      text(child.stderr),
    ]);
    if (code !== 0) throw new Error(`${script}\n${stderr}`);
    return stdout;
  }

  let stopServer = async () => {};
  async function close() {
    await stopServer();
    await Promise.all([cluster.stop(), mail.close()]);
    folder.remove();
  }

  try {
    const creating = commandsUnder('Write the settings');
    const here = replaced(creating, '127.0.0.1:5432', host);
    await run(replaced(here, 'smtps://user:password@mail.example.org', mail.url));
    await run(withSettings(['Create the role', 'Create the database'].map(commandsUnder).join('')));
  } catch (error) {
    await close();
    throw error;
  }

  return {
    lastCode: mail.lastCode,
    /** Runs the commands under a heading, and gives their output. */
    follow: (heading: string) => run(withSettings(commandsUnder(heading))),
    type: (command: string) => run(withSettings(command)),
    /** Gives the server's address. */
    startServer() {
      const child = bash(withSettings(`exec ${commandsUnder('Start the server')}`));
      const ended = Promise.all([text(child.stderr), once(child, 'close')]);
      stopServer = async () => {
        child.kill();
        await ended;
      };
      return new Promise<string>((resolve, reject) => {
        child.stdout.on('data', (output) => {
          const address = /is at (http\S+)\n/.exec(output)?.[1];
          if (address) resolve(address);
        });
        void ended.then(([stderr]) => reject(new Error(stderr)));
      });
    },
    stopServer: () => stopServer(),
    close,
  };
}
