import { hash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Also PKCE's S256 transformation. Tokens have 256 bits of entropy, so they need no salt. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}
