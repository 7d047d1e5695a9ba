import { KeyObject, randomUUID, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

export const APPLE_APP = { bundleId: 'app.wimpel', appAppleId: 1234 };

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);
const INTERMEDIATE_MARKER = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const LEAF_MARKER = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);
const IS_AUTHORITY = new BasicConstraintsExtension(true, undefined, true);

async function issueCertificate(subject, extensions, issuer) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2049-01-01'),
      signingAlgorithm: ALGORITHM,
      signingKey: issuer?.privateKey ?? privateKey,
      publicKey,
      extensions,
    },
    webcrypto,
  );
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** A certificate chain with the structure of Apple's, which signs transactions and notifications. */
export async function createAppleAuthority() {
  const root = await issueCertificate('CN=Test Root', [IS_AUTHORITY]);
  const intermediate = await issueCertificate('CN=Test Intermediate', [IS_AUTHORITY, INTERMEDIATE_MARKER], root);
  const leaf = await issueCertificate('CN=Test Leaf', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  const signPayload = (payload) =>
    new SignJWT({ signedDate: Date.now(), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(KeyObject.from(leaf.privateKey));

  const signTransaction = (fields) =>
    signPayload({
      bundleId: APPLE_APP.bundleId,
      environment: 'Production',
      type: 'Non-Renewing Subscription',
      transactionId: randomUUID(),
      productId: 'festival_ticket',
      purchaseDate: Date.now(),
      ...fields,
    });

  async function signRefundNotification(transactionId) {
    const signedTransactionInfo = await signTransaction({ transactionId, revocationDate: Date.now() });
    return signPayload({
      notificationType: 'REFUND',
      data: { ...APPLE_APP, environment: 'Production', signedTransactionInfo },
    });
  }

  return { rootCertificate: root.der, signTransaction, signRefundNotification };
}
