import { emailSchema } from '@wimpel/domain/accounts/authSchemas';
import { createResetCode, VALIDITY_MINUTES } from '../accounts/passwordReset';
import { runCommand } from './runCommand';
import { StartupError } from './StartupError';

runCommand('npm run reset-code -- EMAIL', async (context, argument) => {
  const email = emailSchema.safeParse(argument).data;
  const code = email && (await createResetCode(context, email));
  if (!code) throw new StartupError(`No account on this node has the e-mail address ${argument}.`);
  return `Reset code for ${email}: ${code}\nEnter it in the app under "Forgot password?" within ${VALIDITY_MINUTES} minutes.`;
});
