import { expect, it } from 'vitest';
import { readEnvironment } from './readEnvironment';

const variables = {
  DATABASE_URL: 'postgres://wimpel@localhost/wimpel',
  SERVER_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'wimpel@club.example',
};

it('defaults the port to 3000', () => {
  expect(readEnvironment(variables).PORT).toBe(3000);
});

it('has no default for SERVER_SECRET', () => {
  expect(() => readEnvironment({ ...variables, SERVER_SECRET: undefined })).toThrow('SERVER_SECRET');
});

it('refuses a short SERVER_SECRET', () => {
  expect(() => readEnvironment({ ...variables, SERVER_SECRET: 'short' })).toThrow('at least 32 characters');
});
