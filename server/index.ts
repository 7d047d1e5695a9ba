import { createServer } from './createServer';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { readEnvironment } from './process/readEnvironment';
import { runProgram, stopOnSignal } from './process/runProgram';

runProgram(async () => {
  const environment = readEnvironment(process.env);
  const server = await createServer({
    databaseUrl: environment.DATABASE_URL,
    secret: environment.SERVER_SECRET,
    logLevel: environment.LOG_LEVEL,
    clock: Date,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    legalLinks: { privacyPolicyUrl: environment.PRIVACY_POLICY_URL, imprintUrl: environment.IMPRINT_URL },
  });
  stopOnSignal(server.close);
  await server.app.listen({ host: environment.HOST, port: environment.PORT });
});
