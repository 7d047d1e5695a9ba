import type * as en from '../en';

export const review: typeof en.review = {
  title: 'Zu klären',
  openCount: '{{total}} offen',
  empty: 'Nichts zu klären',
  emptyHint: 'Hier erscheinen doppelte Zahlungen und andere Unstimmigkeiten.',
  markReviewed: 'Geklärt',
  refund: '{{amount}} erstatten',
  openBill: 'Zur Rechnung',
  showHistory: 'Zum Verlauf',
  overpayment: {
    title: 'Tisch {{tableNo}} doppelt kassiert',
    message: 'Zwei Handys haben dieselben Artikel kassiert. Der Gast bekommt {{amount}} zurück.',
  },
  paidCancellation: {
    title: 'Tisch {{tableNo}} hat Storniertes bezahlt',
    message:
      'Ein Handy hat Artikel storniert oder geändert, ein anderes hat dafür {{amount}} kassiert. Die Zahlung gilt. Erstatte sie, wenn der Gast die Artikel nicht bekommen hat.',
  },
  concurrentChange: {
    title: 'Tisch {{tableNo}} doppelt geändert',
    message:
      'Zwei Handys haben „{{name}}“ gleichzeitig geändert oder storniert. Prüfe die Rechnung und storniere, was zu viel ist.',
  },
  excessRefund: {
    title: 'Beleg {{number}} doppelt storniert',
    message:
      'Die Stornos übersteigen den Beleg um {{amount}}. Kläre das mit dem Gast und trag den Betrag ins Kassenbuch ein.',
  },
  overusedVoucher: {
    title: 'Gutschein {{code}} zu oft eingelöst',
    message:
      'Er wurde {{used}}-mal eingelöst, erlaubt war {{max}}-mal. Lass es gelten oder storniere den letzten Beleg und kassiere bar.',
  },
  openStock: 'Zum Lager',
  oversoldStock: {
    title: '{{name}}: mehr verkauft als im Lager',
    message: 'Vermutlich fehlt ein Einkauf. Ein Admin trägt ihn nach oder zählt den Bestand.',
  },
  flaggedOperations_one: '{{count}} Buchung zum Prüfen',
  flaggedOperations_other: '{{count}} Buchungen zum Prüfen',
  flags: {
    roleRevoked: 'Kam an, nachdem die Rolle entzogen wurde. Alles ist gebucht. Prüfe, ob das Geld abgegeben wurde.',
    moduleDisabled:
      'Nutzt eine Funktion, die inzwischen ausgeschaltet ist. Alles ist gebucht. Storniere, was nicht gelten soll.',
    festivalClosed: 'Kam nach dem Abschluss des Fests an. Alles ist gebucht, also erstelle die Berichte neu.',
    uploadedByOtherUser:
      'Gesendet, während jemand anderes am Handy angemeldet war. Alles ist gebucht. Frag nach, ob es stimmt.',
    implausibleClock:
      'Die Uhr des Handys geht wohl falsch. Die Beträge zählen, die Zeiten können abweichen. Stell die Uhr richtig.',
    duplicateSequence:
      'Zwei Handys liefen als dieselbe Kasse, etwa nach dem Kopieren eines Handys. Alles ist gebucht. Zählt beide Geldbeutel zusammen.',
    duplicateReceiptNumber: 'Eine Belegnummer wurde doppelt vergeben. Beide Belege zählen. Sag dem Kassier Bescheid.',
  },
  refusals: {
    invalidInput: 'Der Eintrag war fehlerhaft.',
    forbidden: 'Die Rolle dieser Person erlaubt das nicht.',
    moduleDisabled: 'Die Funktion ist ausgeschaltet.',
    festivalClosed: 'Das Fest war schon abgeschlossen.',
  },
  enterAgain: 'Buche es neu, falls Ware oder Geld geflossen ist.',
};
