import {serveBuild} from './serveBuild';

/** Test workers read the two URLs from the environment. */
export default async function startServers() {
  const development = await serveBuild('development');
  const production = await serveBuild('production');
  process.env.DEVELOPMENT_BUILD_URL = development.url;
  process.env.PRODUCTION_BUILD_URL = production.url;

  return async function stopServers() {
    await Promise.all([development.close(), production.close()]);
  };
}
