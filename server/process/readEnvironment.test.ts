import { expect, it } from 'vitest';
import { readEnvironment } from './readEnvironment';

const variables = {
  DATABASE_URL: 'postgres://wimpel@localhost/wimpel',
  SERVER_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://wimpel.example',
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

it('requires SMTP in the cloud', () => {
  expect(() => readEnvironment({ ...variables, SMTP_URL: undefined })).toThrow('SMTP_URL');
});

it('needs neither SMTP nor a public URL on site', () => {
  const { DATABASE_URL, SERVER_SECRET } = variables;

  expect(readEnvironment({ DATABASE_URL, SERVER_SECRET, NODE_KIND: 'on-site' }).NODE_KIND).toBe('on-site');
});

it('refuses a CLOUD_URL without TLS', () => {
  expect(() => readEnvironment({ ...variables, CLOUD_URL: 'http://wimpel.example' })).toThrow('CLOUD_URL');
});
