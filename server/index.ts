import { storeNameSchema } from '@wimpel/domain/plans/entitlement';
import { createServer } from './createServer';
import { ScuSigner } from './fiscal/scu/ScuSigner';
import { GUEST_PAGE_DIRECTORY } from './guests/guestPageDirectory';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { ALLOWED_RANGES, createAddressPolicy } from './nodes/addressPolicy';
import { loadEnvironment } from './process/loadEnvironment';
import { loadPurchaseVerifiers } from './process/loadPurchaseVerifiers';
import { printNodeAddress } from './process/printNodeAddress';
import { runProgram, stopOnSignal } from './process/runProgram';

runProgram(async () => {
  const environment = loadEnvironment();
  const { SMTP_URL, MAIL_FROM } = environment;
  const nodeKind = environment.NODE_KIND === 'cloud' ? 'cloud' : 'onSite';
  const server = await createServer({
    nodeKind,
    configuredUrl: environment.PUBLIC_URL ?? null,
    trustedProxies: environment.TRUSTED_PROXIES,
    databaseUrl: environment.DATABASE_URL,
    secret: environment.SERVER_SECRET,
    logLevel: environment.LOG_LEVEL,
    clock: Date,
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : null,
    purchaseVerifiers: loadPurchaseVerifiers(environment),
    createFiscalSigner: (url) => new ScuSigner(url, createAddressPolicy(ALLOWED_RANGES[nodeKind])),
    legalLinks: { privacyPolicyUrl: environment.PRIVACY_POLICY_URL, imprintUrl: environment.IMPRINT_URL },
    guestPageDirectory: GUEST_PAGE_DIRECTORY,
    fetchCloud: fetch,
    resolveAllowedAddress: createAddressPolicy(ALLOWED_RANGES[nodeKind]),
  });
  stopOnSignal(server.close);
  await server.app.listen({ host: environment.HOST, port: environment.PORT });
  if (nodeKind === 'onSite') await printNodeAddress(server.context.getPublicUrl());
  const missingStores = storeNameSchema.options.filter((store) => !server.context.purchaseVerifiers[store]);
  if (nodeKind === 'cloud' && missingStores.length > 0) {
    server.context.log.warn(`Purchases are unavailable for ${missingStores.join(' and ')}. See docs/plans.md.`);
  }
});
