import { expect, it } from 'vitest';
import { html } from './html';

it('escapes text and keeps nested markup', () => {
  const cells = ['<b>', 'A & B'].map((text) => html`<i>${text}</i>`);

  expect(html`<p>${cells}</p>`.markup).toBe('<p><i>&lt;b&gt;</i><i>A &amp; B</i></p>');
});
