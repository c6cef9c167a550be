import {mkdtemp, rm} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const VITE_CONFIG_FILE = join(__dirname, '../../../dev/vite.config.mts');

/** Builds the browser app into a temporary directory and serves it on a free port. */
export async function serveBuild(mode: 'development' | 'production') {
  const {build, preview} = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'offblocks-'));
  const config = {
    mode,
    configFile: VITE_CONFIG_FILE,
    logLevel: 'error',
    define: {'process.env.NODE_ENV': JSON.stringify(mode)},
    build: {outDir, minify: mode === 'production'},
    preview: {host: '127.0.0.1', port: 0},
  } as const;

  await build(config);
  const server = await preview(config);
  const {port} = server.httpServer.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}/`,
    async close() {
      await server.close();
      await rm(outDir, {recursive: true});
    },
  };
}
