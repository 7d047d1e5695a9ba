import type * as en from '../en';

export const closing: typeof en.closing = {
  title: 'Fest abschließen',
  ready: 'Alles erledigt. Du kannst das Fest abschließen.',
  openPoints_one: '{{count}} Punkt ist noch offen',
  openPoints_other: '{{count}} Punkte sind noch offen',
  confirmMessage:
    'Ein abgeschlossenes Fest nimmt keine neuen Bestellungen an. Kassieren und Schichten beenden geht weiter, und nicht gesendete Verkäufe kommen noch an.',
  closeAnyway: 'Trotzdem abschließen',
  closed: 'Das Fest ist abgeschlossen.',
  openReports: 'Zu den Berichten',
  reopen: 'Fest wieder öffnen',
  sections: {
    tables: 'Offene Tische',
    shifts: 'Offene Schichten',
    devices: 'Nicht erreichbare Handys',
    review: 'Zu klären',
    signatures: 'Signaturen',
  },
  done: {
    tables: 'Alle Tische sind erledigt',
    shifts: 'Alle Schichten sind beendet',
    devices: 'Alle Handys haben sich gemeldet',
    review: 'Nichts zu klären',
    signatures: 'Alle Belege sind signiert oder erklärt',
  },
  unsignedHint: 'Schließ die TSE wieder an oder notiere die Ursache.',
  deviceHint: 'Hat vielleicht noch nicht alles gesendet. Öffne Wimpel auf diesem Handy.',
  tableHint: 'Kassiere den Tisch oder buche ihn aus, wenn niemand mehr zahlt.',
  unreviewed_one: '{{count}} Fall zu klären',
  unreviewed_other: '{{count}} Fälle zu klären',
};
