import fastifyPlugin from 'fastify-plugin';
import { HttpError } from '../http/errors.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Exempts the route from the minimum app version. */
    allowsOutdatedApp?: boolean;
  }
}

type Version = [major: number, minor: number, patch: number];

/** Store versions are not SemVer: `1.2` is valid, and a suffix such as `-beta` is ignored. */
const VERSION_PATTERN = /^(\d+)(?:\.(\d+))?(?:\.(\d+))?/;

export const versionGatePlugin = fastifyPlugin(async app => {
  const { minimumAppVersion } = app.config;
  const minimumVersion = parseVersion(minimumAppVersion);

  app.addHook('onRequest', async request => {
    const header = request.headers['x-app-version'];
    if (
      typeof header === 'string' &&
      !request.routeOptions.config.allowsOutdatedApp &&
      compareVersions(parseVersion(header), minimumVersion) < 0
    ) {
      throw new HttpError(
        'update_required',
        `headers/x-app-version must be at least ${minimumAppVersion}`,
      );
    }
  });
});

function parseVersion(text: string): Version {
  const match = VERSION_PATTERN.exec(text);
  if (!match) {
    throw new HttpError(
      'invalid_request',
      'headers/x-app-version must be a version such as 1.2.3',
    );
  }
  return [Number(match[1]), Number(match[2] ?? 0), Number(match[3] ?? 0)];
}

function compareVersions(left: Version, right: Version): number {
  return left[0] - right[0] || left[1] - right[1] || left[2] - right[2];
}
