import { once } from 'node:events';
import net from 'node:net';
import { startMailCatcher } from './mailCatcher';

async function sendEmail(smtpUrl, recipient, messageLines) {
  const { hostname, port } = new URL(smtpUrl);
  const socket = net.connect(port, hostname);
  const commands = [
    'HELO localhost',
    'MAIL FROM:<furlong@example.com>',
    `RCPT TO:<${recipient}>`,
    'DATA',
    [...messageLines, '.'].join('\r\n'),
  ];
  await once(socket, 'data');
  for (const command of commands) {
    socket.write(`${command}\r\n`);
    await once(socket, 'data');
  }
  socket.end();
}

it('decodes a quoted-printable email', async () => {
  const emails = [];
  const mailCatcher = await startMailCatcher((email) => emails.push(email));

  await sendEmail(mailCatcher.environment.SMTP_URL, 'sam@example.com', [
    'Subject: =?utf-8?Q?Join_Zo=C3=AB?=',
    'Content-Type: text/plain; charset=utf-8',
    'Content-Transfer-Encoding: quoted-printable',
    '',
    'code=3DAB=',
    'CD',
  ]);
  await mailCatcher.stop();

  expect(emails).toEqual([{ to: ['sam@example.com'], subject: 'Join Zoë', text: 'code=ABCD\n' }]);
});
