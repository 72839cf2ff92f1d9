import type { GoogleSettings } from '@bidtayaar/server/src/settings';
import { randomUUID } from 'node:crypto';
import { OAuth2Server, type MutableToken } from 'oauth2-mock-server';
import { localUrl, LOOPBACK } from './addresses';

export const SAMPLE_GOOGLE_ACCOUNT = {
  sub: 'sample-google-account',
  email: 'owner@workspace.example',
  email_verified: true,
  hd: 'workspace.example',
};

export interface GoogleStandIn {
  settings: Omit<GoogleSettings, 'callbackUrl' | 'appUrl'>;
  server: OAuth2Server;
}

/** An OpenID provider that signs everyone in as the sample account, without asking. */
export async function startGoogleStandIn(): Promise<GoogleStandIn> {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, LOOPBACK);
  const url = localUrl(server.address().port);
  server.issuer.url = url;
  server.service.on('beforeTokenSigning', ({ payload }: MutableToken) =>
    Object.assign(payload, SAMPLE_GOOGLE_ACCOUNT),
  );

  const settings = {
    clientId: 'bidtayaar-local',
    clientSecret: randomUUID(),
    issuers: [url],
    authorizeUrl: `${url}/authorize`,
    tokenUrl: `${url}/token`,
    keysUrl: `${url}/jwks`,
  };
  return { settings, server };
}
