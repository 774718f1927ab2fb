import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LISTEN_HOST, LOOPBACK_HOST, PORTS } from '../addresses';
import { renderInboxPage, type InboxMessage } from './inboxPage';

const MAX_MESSAGE_COUNT = 2_000;
const PAGE_MESSAGE_COUNT = 30;

/** Newest first. */
const messages: InboxMessage[] = [];

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData(stream, session, callback) {
    simpleParser(stream).then((mail) => {
      const content = { subject: mail.subject ?? '', text: mail.text ?? '', html: mail.html || '' };
      for (const { address } of session.envelope.rcptTo)
        messages.unshift({ to: address.toLowerCase(), ...content });
      messages.splice(MAX_MESSAGE_COUNT);
      callback();
    }, callback);
  },
});
smtpServer.on('error', (error) => console.error(`SMTP connection error: ${error.message}`));
smtpServer.listen(PORTS.smtp, LOOPBACK_HOST);

function findMessages(recipient: unknown): InboxMessage[] {
  return typeof recipient === 'string'
    ? messages.filter(({ to }) => to === recipient.trim().toLowerCase())
    : messages;
}

express()
  .get('/api/messages', (request, response) => {
    response.json(findMessages(request.query.to).map(({ to, subject, text }) => ({ to, subject, text })));
  })
  .get('/', (request, response) => {
    response.send(renderInboxPage(findMessages(request.query.to).slice(0, PAGE_MESSAGE_COUNT)));
  })
  .listen(PORTS.inbox, LISTEN_HOST);
