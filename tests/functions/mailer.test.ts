import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';

import { SMTPServer } from 'smtp-server';

import { createDevSettings } from '@/dev/serverSettings';
import { createSmtpMailer } from '@/functions/src/shared/mailer';

const RECIPIENT = 'mika@example.com';

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox for ${address}`)),
});

beforeAll(() => once(smtpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

function sendRejectedMessage() {
  const { port } = smtpServer.server.address() as AddressInfo;
  const mailer = createSmtpMailer({ ...createDevSettings(), smtpUrl: `smtp://127.0.0.1:${port}` });
  return mailer.send({ to: RECIPIENT, subject: 'Subject', text: 'Body', html: '<p>Body</p>' });
}

test('the error of a rejected message quotes the SMTP response', () =>
  expect(sendRejectedMessage()).rejects.toThrow('550 No mailbox for'));

test('the error of a rejected message omits the recipient', async () => {
  const error = await sendRejectedMessage().catch((sendError) => sendError);
  expect(inspect(error)).not.toContain(RECIPIENT);
});
