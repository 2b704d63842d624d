const { once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

/**
 * Starts an SMTP server on a free loopback port. It decodes each email and delivers none.
 * @param {(email: {to: string[], subject: string, text: string}) => void} onEmail
 * @returns {Promise<{environment: Record<string, string>, stop: () => Promise<void>}>}
 *   `environment` holds the variables that make furlong-server send its mail here.
 */
async function startMailCatcher(onEmail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        onEmail({ to: session.envelope.rcptTo.map(({ address }) => address), subject, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Mail catcher: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'Furlong <furlong@example.com>',
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

module.exports = { startMailCatcher };
