import type { ServerDependencies } from '@wimpel/server/context';
import { GUEST_PAGE_DIRECTORY } from '@wimpel/server/guests/guestPageDirectory';
import { createAddressPolicy } from '@wimpel/server/nodes/addressPolicy';
import { FakeFiscalSigner } from '../fakes/FakeFiscalSigner';
import { FakeMailer } from '../fakes/FakeMailer';
import { fakePurchaseVerifier } from '../fakes/fakePurchases';

export interface DevDependencies extends ServerDependencies {
  mailer: FakeMailer;
  fiscalSigner: FakeFiscalSigner;
}

export function createDevDependencies(databaseUrl: string): DevDependencies {
  const fiscalSigner = new FakeFiscalSigner();
  return {
    nodeKind: 'cloud',
    configuredUrl: null,
    trustedProxies: [],
    databaseUrl,
    secret: 'development-secret-that-protects-nothing',
    logLevel: 'warn',
    clock: Date,
    mailer: new FakeMailer(),
    purchaseVerifiers: { apple: fakePurchaseVerifier },
    fiscalSigner,
    createFiscalSigner: () => fiscalSigner,
    legalLinks: { privacyPolicyUrl: 'http://localhost/privacy', imprintUrl: 'http://localhost/imprint' },
    guestPageDirectory: GUEST_PAGE_DIRECTORY,
    fetchCloud: fetch,
    resolveAllowedAddress: createAddressPolicy(['loopback'], async (name) =>
      name === 'localhost' ? ['127.0.0.1'] : [],
    ),
  };
}
