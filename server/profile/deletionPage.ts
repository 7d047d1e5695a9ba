import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { html } from '@wimpel/domain/documents/html';
import type { Page } from '../pages/sendPage';

const TEXTS = {
  de: {
    title: 'Konto löschen',
    effect:
      'Dein Name, deine E-Mail-Adresse und dein Passwort werden endgültig gelöscht. Bestellungen und Belege muss dein Verein aufbewahren. Sie bleiben ohne deinen Namen erhalten.',
    lastAdmin: 'Bist du der einzige Admin, werden alle Feste abgeschlossen und niemand kann den Verein mehr verwalten.',
    email: 'E-Mail',
    password: 'Passwort',
    submit: 'Konto endgültig löschen',
    codeTitle: 'Ohne E-Mail beigetreten?',
    codeHint:
      'Lösche dein Konto in der App unter „Konto“ oder lass dir von einem Admin deinen persönlichen Code geben.',
    code: 'Persönlicher Code',
    submitCode: 'Mit Code endgültig löschen',
    doneTitle: 'Dein Konto ist gelöscht',
    doneMessage: 'Du bist auf allen Geräten abgemeldet. Danke fürs Mithelfen!',
    problems: {
      credentials: 'E-Mail oder Passwort ist falsch. Ein neues Passwort bekommst du in der App.',
      code: 'Der Code ist falsch oder gilt nicht mehr.',
      rateLimited: 'Zu viele Versuche. Versuch es später noch einmal.',
      internal: 'Das hat nicht geklappt. Versuch es gleich noch einmal.',
    },
  },
  en: {
    title: 'Delete account',
    effect:
      'Your name, e-mail address and password are erased for good. Your club has to keep orders and receipts. They stay, without your name.',
    lastAdmin: 'If you are the only admin, all festivals are closed and nobody can manage the club any more.',
    email: 'E-mail',
    password: 'Password',
    submit: 'Delete account for good',
    codeTitle: 'Joined without an e-mail address?',
    codeHint: 'Delete your account in the app under “Account”, or ask an admin for your personal code.',
    code: 'Personal code',
    submitCode: 'Delete for good with code',
    doneTitle: 'Your account is deleted',
    doneMessage: 'You are signed out on all devices. Thank you for helping!',
    problems: {
      credentials: 'E-mail or password is wrong. You can get a new password in the app.',
      code: 'This code is wrong or no longer valid.',
      rateLimited: 'Too many attempts. Try again later.',
      internal: 'That did not work. Try again in a moment.',
    },
  },
};

export type DeletionProblem = keyof typeof TEXTS.en.problems;

export function createDeletionPage(language: Language, problem?: DeletionProblem, email?: string): Page {
  const texts = TEXTS[language];
  return {
    title: texts.title,
    body: html`
      ${problem && html`<p class="error" role="alert">${texts.problems[problem]}</p>`}
      <p>${texts.effect}</p>
      <p>${texts.lastAdmin}</p>
      <form method="post" action="/delete-account">
        <label
          >${texts.email}<input name="email" inputmode="email" autocomplete="username" value="${email}" required
        /></label>
        <label
          >${texts.password}<input name="password" type="password" autocomplete="current-password" required
        /></label>
        <button class="button danger">${texts.submit}</button>
      </form>
      <h2>${texts.codeTitle}</h2>
      <p>${texts.codeHint}</p>
      <form method="post" action="/delete-account/code">
        <label>${texts.code}<input name="code" autocapitalize="characters" autocomplete="off" required /></label>
        <button class="button danger">${texts.submitCode}</button>
      </form>
    `,
  };
}

export function createDeletedPage(language: Language): Page {
  return { title: TEXTS[language].doneTitle, body: html`<p>${TEXTS[language].doneMessage}</p>` };
}
