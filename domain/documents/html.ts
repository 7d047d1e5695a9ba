import { escape } from 'es-toolkit';

/** Markup that `html` inserts as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escape(String(value ?? ''));
}

/** A template tag that escapes every inserted string, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((markup, index) => markup + renderValue(values[index])).join(''));
}
