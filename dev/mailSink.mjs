import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server that passes each message to `onMail` and delivers none. */
export async function startMailSink({ port, onMail }) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        onMail({ to: session.envelope.rcptTo[0].address, subject, text });
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
