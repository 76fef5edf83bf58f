import { createTransport } from 'nodemailer';

const DEFAULT_TIMEOUT_MS = 15_000;
const LOOPBACK_HOSTS = new Set(['localhost', '127.0.0.1', '[::1]']);

/** A failed delivery. It omits the SMTP server's reply, which can quote the message. */
class MailError extends Error {
  name = 'MailError';

  constructor({ code, command, responseCode }) {
    super(`SMTP delivery failed: code=${code} command=${command} responseCode=${responseCode}`);
    this.isRecipientRejected = command === 'RCPT TO' && responseCode >= 500;
  }
}

export function buildTlsOptions({ SMTP_URL, SMTP_ALLOW_PLAINTEXT }) {
  // Loopback traffic never leaves the host, and a local relay rarely has a valid certificate.
  if (LOOPBACK_HOSTS.has(new URL(SMTP_URL).hostname)) return { ignoreTLS: true };
  return { requireTLS: !SMTP_ALLOW_PLAINTEXT };
}

export function createMailClient(settings, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  if (!settings.SMTP_URL || !settings.MAIL_FROM) return null;
  const transport = createTransport({
    url: settings.SMTP_URL,
    ...buildTlsOptions(settings),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  async function sendMessage({ to, subject, text }) {
    try {
      // A string recipient would be parsed as a comma-separated list.
      await transport.sendMail({ from: settings.MAIL_FROM, to: { address: to }, subject, text });
    } catch (error) {
      throw new MailError(error);
    }
  }
  return { sendMessage };
}
