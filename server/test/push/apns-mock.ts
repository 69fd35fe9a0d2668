import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { json } from 'node:stream/consumers';
import Fastify from 'fastify';
import { afterAll } from 'vitest';
import { LOOPBACK_ADDRESS } from '../../dev/loopback.ts';

/** Returns a private key and its self-signed certificate as one PEM text. */
function generateCertificate() {
  const args =
    'req -x509 -newkey rsa:2048 -nodes -keyout - -days 1 -subj /CN=localhost';
  return execFileSync('openssl', args.split(' '), { stdio: 'pipe' });
}

/** Starts a local HTTP/2 server that answers 200 unless `queueResponses` says otherwise. */
export async function startApnsMock() {
  const pem = generateCertificate();
  const { privateKey, publicKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const requests = [];
  const responsesByToken = new Map();

  const mock = Fastify({
    http2: true,
    https: { key: pem, cert: pem },
    forceCloseConnections: true,
  });
  mock.post('/3/device/:pushToken', async (request, reply) => {
    const { params, headers } = request;
    // APNs requests have no Content-Type, so Fastify does not parse them.
    requests.push({ ...params, headers, body: await json(request.raw) });
    const response = responsesByToken.get(params.pushToken)?.shift() ?? {};
    if (response.isConnectionLost) {
      reply.hijack();
      request.raw.stream.session.destroy();
    } else {
      reply
        .code(response.status ?? 200)
        .send(response.reason && { reason: response.reason });
    }
  });
  await mock.listen({ host: LOOPBACK_ADDRESS, port: 0 });
  afterAll(() => mock.close());

  return {
    publicKey,
    config: {
      topic: 'app.placard',
      providerOptions: {
        address: 'localhost',
        port: mock.server.address().port,
        ca: [pem],
        token: {
          key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
          keyId: 'KEY0000001',
          teamId: 'TEAM000001',
        },
      },
    },
    listRequests: ({ pushToken }) =>
      requests.filter(request => request.pushToken === pushToken),
    queueResponses: ({ pushToken }, ...responses) =>
      responsesByToken.set(pushToken, responses),
  };
}
