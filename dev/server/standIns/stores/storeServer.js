import { generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';
import express from 'express';
import { startHttpServer } from '../../../../backend/httpServer.js';

/** Serves `handlers` on a free loopback port. Resolves to { url, close }. */
export async function startStoreServer(...handlers) {
  const { port, close } = await startHttpServer(express().use(handlers), {
    port: 0,
    host: '127.0.0.1',
  });
  return { url: `http://127.0.0.1:${port}`, close };
}

/** Creates the key that the backend signs its requests with. */
export async function generateApiKey(keyType, options) {
  const { publicKey, privateKey } = await promisify(generateKeyPair)(keyType, options);
  return { publicKey, privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }) };
}
