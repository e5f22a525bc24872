import { randomUUID } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './network';

const MAX_MESSAGE_COUNT = 200;

export interface MailMessage {
  id: string;
  to: string[];
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface MailSink {
  port: number;
  /** Newest first. */
  messages: MailMessage[];
  stop: () => void;
}

/** Starts an SMTP server on loopback that keeps the latest messages in memory and delivers none. */
export async function startMailSink(port: number): Promise<MailSink> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        messages.unshift({
          id: randomUUID(),
          to: session.envelope.rcptTo.map((recipient) => recipient.address),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || mail.textAsHtml || '',
          receivedAt: new Date().toISOString(),
        });
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  // A sender that is killed during a delivery resets its connection, which must not end this process.
  smtpServer.on('error', (error) => console.warn(`Mail sink: ${error.message}`));
  return { port: await listenOnLoopback(smtpServer.server, port), messages, stop: () => smtpServer.close() };
}
