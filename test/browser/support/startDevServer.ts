import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import {join} from 'node:path';
import {stripVTControlCharacters} from 'node:util';

const PROJECT_DIRECTORY = join(__dirname, '../../..');

async function findFreePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs `npm run dev` on a free port and resolves once it has printed its URL. */
export async function startDevServer() {
  const port = await findFreePort();
  const url = `http://localhost:${port}/`;
  const child = spawn(
    'npm',
    ['run', 'dev', '--', '--port', String(port), '--strictPort'],
    {
      cwd: PROJECT_DIRECTORY,
      // The builds in the global setup leave NODE_ENV set; a user's shell does not.
      env: {...process.env, NODE_ENV: undefined},
      // A separate process group, so that one signal stops both npm and Vite.
      detached: true,
    },
  );
  const closed = once(child, 'close');

  await new Promise<void>((resolve, reject) => {
    let output = '';
    function appendOutput(chunk: Buffer) {
      output += chunk;
      if (stripVTControlCharacters(output).includes(url)) {
        resolve();
      }
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    closed.then(
      ([exitCode]) =>
        reject(
          new Error(`npm run dev exited with code ${exitCode}:\n${output}`),
        ),
      reject,
    );
  });

  return {
    url,
    async stop() {
      if (child.pid !== undefined && child.exitCode === null) {
        process.kill(-child.pid);
      }
      await closed;
    },
  };
}
