import { simpleParser } from 'mailparser';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  code: string | undefined;
}

/** An SMTP server on loopback that keeps mail in memory and delivers none. */
export class FakeSmtpServer {
  /** When true, every mail is refused with a temporary failure. */
  isFailing = false;
  private readonly latestMails = new Map<string, ReceivedMail>();

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback): void =>
      callback(
        this.isFailing ? Object.assign(new Error('Try later'), { responseCode: 451 }) : null,
      ),
    onData: (stream, session, callback): void => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = session.envelope.rcptTo[0].address;
        const mail = { to, subject, code: /\b\d{6}\b/.exec(text)?.[0] };
        this.latestMails.set(to, mail);
        this.onMail?.(mail);
        callback();
      }, callback);
    },
  });

  constructor(private readonly onMail?: (mail: ReceivedMail) => void) {}

  /** Starts on a free port and returns the server's `SMTP_URL`. */
  async listen(): Promise<string> {
    await new Promise<void>((resolve) => this.server.listen(0, '127.0.0.1', resolve));
    return `smtp://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
  }

  findLatestMail(to: string): ReceivedMail | undefined {
    return this.latestMails.get(to);
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }
}
