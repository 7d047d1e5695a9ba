import { additiveSchema, allergenSchema, CEREALS, NUTS, type Substance } from '@wimpel/domain/allergens/declaration';
import { DECLARATION_LABELS } from '@wimpel/domain/allergens/describeDeclaration';
import {
  CEREALS_LABEL,
  NUTS_LABEL,
  SUBSTANCE_LABELS,
  type SubstanceLabel,
} from '@wimpel/domain/allergens/substanceLabels';
import { html, type Html } from '@wimpel/domain/documents/html';
import { formatDate } from '@wimpel/domain/formatting/formatDates';
import type { Menu, MenuItem } from '@wimpel/domain/menu/buildMenu';
import type { Category } from '@wimpel/domain/menu/menuSettings';
import { LIGHT_PALETTE } from '@/constants/theme';
import type { PdfDocument } from '@/types/adapters';
import { createPdfDocument, renderDocumentHeader } from './createPdfDocument';

/** LMIDV § 2 requires German, whatever the app's language is. */
const LABELS = {
  ...DECLARATION_LABELS.de,
  title: 'Allergene und Zusatzstoffe',
  asOf: 'Stand',
  none: 'keine',
  askStaff: 'Nicht erfasst. Bitte vor der Bestellung beim Personal nachfragen.',
  legend: 'Legende',
  footnote:
    '„keine“ heißt: keine kennzeichnungspflichtigen Stoffe als Zutat. Bei Fragen hilft unser Personal gern weiter.',
};

const { text, inset, tones } = LIGHT_PALETTE;

const CSS = `
  h1 { font-size: 26pt; }
  table { table-layout: fixed; margin-bottom: 14pt; font-size: 11pt; }
  thead { break-after: avoid; }
  th { background: ${inset}; font-size: 10pt; vertical-align: bottom; }
  th:first-child { width: 36%; color: ${text}; font-size: 13pt; }
  td:first-child { font-weight: 600; }
  .substance { display: inline-flex; gap: 3pt; margin: 0 7pt 1pt 0; align-items: baseline; }
  .code { flex: none; min-width: 17pt; border: 0.75pt solid ${text}; border-radius: 3pt; font-size: 8.5pt; text-align: center; }
  .missing { color: ${tones.amber.text}; font-weight: 600; }
  .legend { break-inside: avoid; font-size: 9pt; }
  .legend h2 { margin-top: 0; }
  .legend h3 { margin: 8pt 0 4pt; font-size: 10pt; }
  .entries { columns: 2; }
  .entries .substance { display: flex; margin-bottom: 2pt; break-inside: avoid; }
`;

interface NoticeInput {
  clubName: string;
  festivalName: string;
  /** `yyyy-MM-dd` */
  date: string;
  menu: Menu;
}

/** Spells each substance out, so that a page makes sense when it hangs apart from the legend. */
function renderSubstances(substances: Substance[]): Html {
  const labels = substances.map((substance) => SUBSTANCE_LABELS[substance]);
  if (labels.length === 0) return html`<td class="muted">${LABELS.none}</td>`;
  return html`<td>
    ${labels.map(({ code, de }) => html`<span class="substance"><b class="code">${code}</b>${de}</span>`)}
  </td>`;
}

function renderItem({ label, declaration }: MenuItem): Html {
  const cells = declaration
    ? [renderSubstances(declaration.allergens), renderSubstances(declaration.additives)]
    : html`<td colspan="2" class="missing">${LABELS.askStaff}</td>`;
  return html`<tr>
    <td>${label}</td>
    ${cells}
  </tr>`;
}

function renderCategory(category: Category, menu: Menu): Html | null {
  const items = menu.items.filter((item) => item.category.id === category.id && item.article.active);
  if (items.length === 0) return null;
  return html`<table>
    <thead>
      <tr>
        <th>${category.name}</th>
        <th>${LABELS.allergens}</th>
        <th>${LABELS.additives}</th>
      </tr>
    </thead>
    <tbody>
      ${items.map(renderItem)}
    </tbody>
  </table>`;
}

function renderLegendEntry({ code, de, en }: SubstanceLabel): Html {
  return html`<div class="substance">
    <b class="code">${code}</b><span>${de} <span class="muted">· ${en}</span></span>
  </div>`;
}

function renderLegend(): Html {
  const allergenLabels = allergenSchema.options.flatMap((allergen) => {
    if (allergen === CEREALS[0]) return [CEREALS_LABEL, SUBSTANCE_LABELS[allergen]];
    if (allergen === NUTS[0]) return [NUTS_LABEL, SUBSTANCE_LABELS[allergen]];
    return [SUBSTANCE_LABELS[allergen]];
  });
  const additiveLabels = additiveSchema.options.map((additive) => SUBSTANCE_LABELS[additive]);
  return html`<section class="legend">
    <h2>${LABELS.legend}</h2>
    <h3>${LABELS.allergens}</h3>
    <div class="entries">${allergenLabels.map(renderLegendEntry)}</div>
    <h3>${LABELS.additives}</h3>
    <div class="entries">${additiveLabels.map(renderLegendEntry)}</div>
    <p class="muted">${LABELS.footnote}</p>
  </section>`;
}

/** Lists every active article by category, followed by the legend. */
export function createAllergenNotice({ clubName, festivalName, date, menu }: NoticeInput): PdfDocument {
  const subtitle = `${festivalName} · ${clubName} · ${LABELS.asOf}: ${formatDate(date, 'de')}`;
  const tables = menu.categories.map((category) => renderCategory(category, menu));
  return createPdfDocument({
    title: `${LABELS.allergens} ${festivalName}`,
    css: CSS,
    body: html`<main lang="de">${renderDocumentHeader(LABELS.title, subtitle)}${tables}${renderLegend()}</main>`,
  });
}
