import type * as en from '../en';

export const festivals: typeof en.festivals = {
  title: 'Feste',
  create: 'Fest anlegen',
  emptyTitle: 'Leg dein erstes Fest an',
  emptyMessage: 'Name und Datum genügen.',
  noneTitle: 'Noch kein Fest',
  noneMessage: 'Bitte einen Admin deines Vereins, dich zu einem Fest hinzuzufügen.',
  staleList: 'Keine Verbindung. Feste, die du schon geöffnet hast, funktionieren weiter.',
  comingUp: 'Demnächst',
  past: 'Vergangen',
  openAs: 'Öffnen als {{roles}}',
  statuses: {
    planned: 'Geplant',
    active: 'Läuft',
    closed: 'Beendet',
  },
  newTitle: 'Neues Fest',
  namePlaceholder: 'Sommerfest',
  startDate: 'Erster Tag',
  endDate: 'Letzter Tag',
  mode: 'Betriebsart',
  modes: {
    cloud: 'Cloud',
    local: 'Nur vor Ort',
    hybrid: 'Hybrid',
  },
  modeDescriptions: {
    cloud: 'Die Handys nutzen das Internet. Nichts aufzubauen.',
    local: 'Ein Rechner im Fest-WLAN. Braucht kein Internet.',
    hybrid: 'Ein Rechner vor Ort. Fällt er aus, übernimmt die Cloud.',
  },
};
