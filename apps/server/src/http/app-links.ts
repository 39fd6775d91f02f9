import type { FastifyInstance } from 'fastify';

export interface AppIdentity {
  appleTeamId: string;
  /** The iOS bundle id, which is also the Android package name. */
  appIdentifier: string;
  /** SHA-256 fingerprints of the certificates that sign the Android app. */
  androidFingerprints: string[];
}

/** The two association files, which let the installed app open this origin's invite links. */
export function registerAppLinkRoutes(app: FastifyInstance, identity: AppIdentity): void {
  const { appleTeamId, appIdentifier, androidFingerprints } = identity;
  app.get('/.well-known/apple-app-site-association', () => ({
    applinks: {
      details: [{ appIDs: [`${appleTeamId}.${appIdentifier}`], components: [{ '/': '/join/*' }] }],
    },
  }));
  app.get('/.well-known/assetlinks.json', () =>
    androidFingerprints.map((fingerprint) => ({
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: appIdentifier,
        sha256_cert_fingerprints: [fingerprint],
      },
    })),
  );
}
