import { createHash, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { DAY_MS } from '../../../../domain/timeUnits.js';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const YEAR_MS = 365 * DAY_MS;
const DER_NULL = new Uint8Array([0x05, 0x00]);

async function issueCertificate({ subject, issuer, isCa, extensionOid }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const extensions = [new BasicConstraintsExtension(isCa, undefined, true)];
  if (extensionOid) extensions.push(new Extension(extensionOid, false, DER_NULL));
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore: new Date(Date.now() - YEAR_MS),
      notAfter: new Date(Date.now() + YEAR_MS),
      publicKey: keys.publicKey,
      signingKey: issuer?.privateKey ?? keys.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions,
    },
    webcrypto,
  );
  return { subject, privateKey: keys.privateKey, base64: certificate.toString('base64') };
}

/** Creates a chain shaped like the App Store's. `overrides` change its `intermediate` or `leaf`. */
export async function createCertificateChain(overrides = {}) {
  const root = await issueCertificate({ subject: 'CN=Stand-in Root', isCa: true });
  const intermediate = await issueCertificate({
    subject: 'CN=Stand-in Intermediate',
    issuer: root,
    isCa: true,
    extensionOid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    subject: 'CN=Stand-in Receipt Signing',
    issuer: intermediate,
    isCa: false,
    extensionOid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  return {
    rootFingerprint: createHash('sha256').update(root.base64, 'base64').digest('hex').toUpperCase(),
    x5c: [leaf.base64, intermediate.base64, root.base64],
    privateKey: leaf.privateKey,
  };
}

export function signPayload({ x5c, privateKey }, payload) {
  return new SignJWT({ signedDate: Date.now(), ...payload })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(privateKey);
}
