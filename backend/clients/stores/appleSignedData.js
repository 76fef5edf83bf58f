import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { PurchaseRejectedError } from './storeAnswers.js';

// DER encodings of 1.2.840.113635.100.6.2.1 and 1.2.840.113635.100.6.11.1. Node's X509Certificate
// cannot list extensions, so they are looked for in the certificate's bytes.
const INTERMEDIATE_EXTENSION = Buffer.from('060a2a864886f76364060201', 'hex');
const LEAF_EXTENSION = Buffer.from('060a2a864886f76364060b01', 'hex');
const CLOCK_SKEW_MS = 60_000;

function assertChain(condition, message) {
  if (!condition) throw new Error(message);
}

function isIssuedBy(certificate, issuer) {
  return certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate, time) {
  return (
    time >= Date.parse(certificate.validFrom) - CLOCK_SKEW_MS &&
    time <= Date.parse(certificate.validTo) + CLOCK_SKEW_MS
  );
}

/** Returns the leaf of `x5c`, or throws unless it is an App Store chain from the trusted root. */
function verifyChain(x5c, { rootFingerprint, signedDate }) {
  assertChain(x5c?.length === 3, 'x5c must hold 3 certificates');
  const certificates = x5c.map((der) => new X509Certificate(Buffer.from(String(der), 'base64')));
  const [leaf, intermediate, root] = certificates;

  assertChain(root.fingerprint256.replaceAll(':', '') === rootFingerprint, 'root is not trusted');
  assertChain(isIssuedBy(intermediate, root), 'intermediate is not issued by the root');
  assertChain(intermediate.ca, 'intermediate is not a CA');
  assertChain(intermediate.raw.includes(INTERMEDIATE_EXTENSION), 'intermediate lacks its OID');
  assertChain(isIssuedBy(leaf, intermediate), 'leaf is not issued by the intermediate');
  assertChain(leaf.raw.includes(LEAF_EXTENSION), 'leaf lacks its OID');
  assertChain(
    certificates.every((certificate) => isValidAt(certificate, signedDate)),
    'a certificate is not valid at signedDate',
  );
  return leaf;
}

/** Returns the payload of a JWS that the App Store signed, or throws PurchaseRejectedError. */
export async function verifySignedData(jws, rootFingerprint) {
  try {
    const payload = decodeJwt(jws);
    const { x5c } = decodeProtectedHeader(jws);
    const leaf = verifyChain(x5c, { rootFingerprint, signedDate: payload.signedDate });
    await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    return payload;
  } catch (error) {
    throw new PurchaseRejectedError(`Invalid App Store JWS: ${error.message}`);
  }
}
