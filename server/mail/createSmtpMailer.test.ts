import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './createSmtpMailer';

it('delivers a message to an SMTP server', async () => {
  const receivedMessages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledge) {
      receivedMessages.push({ recipient: session.envelope.rcptTo[0].address, source: await text(stream) });
      acknowledge();
    },
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${smtpServer.server.address().port}`, 'wimpel@club.example');

  await mailer.send({ to: 'anna@club.example', subject: 'Code', text: '1234 5678' });

  expect(receivedMessages).toEqual([{ recipient: 'anna@club.example', source: expect.stringContaining('1234 5678') }]);
});
