export const join = {
  title: 'Join as a helper',
  scanHint: 'Scan the QR code that your club’s admin shows you.',
  codePlaceholder: 'ABCD-2345-EFGH',
  submit: 'Join',
  adminHint: 'You will sign in as {{email}}.',
  rejoinHint: 'Welcome back, {{name}}. This signs you in here and out on any other phone.',
  continueAs: 'Continue as {{name}}',
  addRoleHint: 'You join as {{name}} and keep the roles you already have.',
  otherAccount:
    'You are signed in as {{name}} at {{club}}. Sign out to use this code. Unsent sales stay on this phone.',
  signOutAndContinue: 'Sign out and continue',
  invalidTitle: 'This link is no longer valid',
  invalidMessage: 'Ask an admin of your club for a new one.',
  scanAnother: 'Scan a code',
};
