import type { ServerDependencies } from '@wimpel/server/context';
import { FakeMailer } from '../fakes/FakeMailer';

export interface DevDependencies extends ServerDependencies {
  mailer: FakeMailer;
}

export function createDevDependencies(databaseUrl: string): DevDependencies {
  return {
    databaseUrl,
    secret: 'development-secret-that-protects-nothing',
    logLevel: 'warn',
    clock: Date,
    mailer: new FakeMailer(),
    legalLinks: { privacyPolicyUrl: 'http://localhost/privacy', imprintUrl: 'http://localhost/imprint' },
  };
}
