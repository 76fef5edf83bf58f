import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

// The backend sends only short lines of ASCII, which need no MIME decoding.
function parseMessage(source, envelope) {
  const [headers, ...paragraphs] = source.replaceAll('\r\n', '\n').split('\n\n');
  return {
    to: envelope.rcptTo.map(({ address }) => address).join(', '),
    subject: /^Subject: (.*)$/m.exec(headers)?.[1],
    text: paragraphs.join('\n\n').trim(),
  };
}

/** A real SMTP listener that prints each message and keeps it in `messages`. */
export async function startMailStandIn({ print }) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      readText(stream).then((source) => {
        const message = parseMessage(source, envelope);
        messages.push(message);
        print(`\nMail to ${message.to}: ${message.subject}\n${message.text}\n`);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => print(`Mail stand-in: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'Crossbench <no-reply@crossbench.test>',
    },
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
