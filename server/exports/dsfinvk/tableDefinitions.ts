import { defineAmount, defineNumber, defineText, defineUserText, FLAG, type Column } from './columns';

/** Every file starts with these columns. */
export const CLOSING_COLUMNS = { Z_KASSE_ID: defineText(50), Z_ERSTELLUNG: defineText(30), Z_NR: defineNumber() };

const BON_ID = defineText(40);
const POS_ZEILE = defineText(50);

/** The 20 files of DSFinV-K 2.4. Both the CSV files and `index.xml` are generated from it. */
export const TABLES = {
  cashpointclosing: {
    name: 'Stamm_Abschluss',
    columns: {
      Z_BUCHUNGSTAG: defineText(25),
      TAXONOMIE_VERSION: defineText(10),
      Z_START_ID: defineText(40),
      Z_ENDE_ID: defineText(40),
      NAME: defineUserText(60),
      STRASSE: defineUserText(60),
      PLZ: defineUserText(10),
      ORT: defineUserText(62),
      LAND: defineText(3),
      STNR: defineUserText(20),
      USTID: defineText(15),
      Z_SE_ZAHLUNGEN: defineAmount(2),
      Z_SE_BARZAHLUNGEN: defineAmount(2),
    },
  },
  location: {
    name: 'Stamm_Orte',
    columns: {
      LOC_NAME: defineUserText(60),
      LOC_STRASSE: defineUserText(60),
      LOC_PLZ: defineUserText(10),
      LOC_ORT: defineUserText(62),
      LOC_LAND: defineText(3),
      LOC_USTID: defineText(15),
    },
  },
  cashregister: {
    name: 'Stamm_Kassen',
    columns: {
      KASSE_BRAND: defineText(50),
      KASSE_MODELL: defineText(50),
      KASSE_SERIENNR: defineText(70),
      KASSE_SW_BRAND: defineText(50),
      KASSE_SW_VERSION: defineText(50),
      KASSE_BASISWAEH_CODE: defineText(3),
      KEINE_UST_ZUORDNUNG: FLAG,
    },
  },
  slaves: {
    name: 'Stamm_Terminals',
    columns: {
      TERMINAL_ID: defineText(50),
      TERMINAL_BRAND: defineText(50),
      TERMINAL_MODELL: defineText(50),
      TERMINAL_SERIENNR: defineText(70),
      TERMINAL_SW_BRAND: defineText(50),
      TERMINAL_SW_VERSION: defineText(50),
    },
  },
  pa: {
    name: 'Stamm_Agenturen',
    columns: {
      AGENTUR_ID: defineNumber(),
      AGENTUR_NAME: defineText(60),
      AGENTUR_STRASSE: defineText(60),
      AGENTUR_PLZ: defineText(10),
      AGENTUR_ORT: defineText(62),
      AGENTUR_LAND: defineText(3),
      AGENTUR_STNR: defineText(20),
      AGENTUR_USTID: defineText(15),
    },
  },
  tse: {
    name: 'Stamm_TSE',
    columns: {
      TSE_ID: defineNumber(),
      TSE_SERIAL: defineText(68),
      TSE_SIG_ALGO: defineText(21),
      TSE_ZEITFORMAT: defineText(31),
      TSE_PD_ENCODING: defineText(5),
      TSE_PUBLIC_KEY: defineText(512),
      TSE_ZERTIFIKAT_I: defineText(1000),
      TSE_ZERTIFIKAT_II: defineText(1000),
    },
  },
  vat: {
    name: 'Stamm_USt',
    columns: { UST_SCHLUESSEL: defineNumber(), UST_SATZ: defineNumber(2), UST_BESCHR: defineText(55) },
  },
  businesscases: {
    name: 'Z_GV_Typ',
    columns: {
      GV_TYP: defineText(30),
      GV_NAME: defineText(40),
      AGENTUR_ID: defineNumber(),
      UST_SCHLUESSEL: defineNumber(),
      Z_UMS_BRUTTO: defineAmount(5),
      Z_UMS_NETTO: defineAmount(5),
      Z_UST: defineAmount(5),
    },
  },
  payment: {
    name: 'Z_Zahlart',
    columns: { ZAHLART_TYP: defineText(25), ZAHLART_NAME: defineText(60), Z_ZAHLART_BETRAG: defineAmount(2) },
  },
  cash_per_currency: {
    name: 'Z_Waehrungen',
    columns: { ZAHLART_WAEH: defineText(3), ZAHLART_BETRAG_WAEH: defineAmount(2) },
  },
  transactions: {
    name: 'Bonkopf',
    columns: {
      BON_ID,
      BON_NR: defineNumber(),
      BON_TYP: defineText(30),
      BON_NAME: defineText(60),
      TERMINAL_ID: defineText(50),
      BON_STORNO: FLAG,
      BON_START: defineText(30),
      BON_ENDE: defineText(30),
      BEDIENER_ID: defineText(50),
      BEDIENER_NAME: defineUserText(50),
      UMS_BRUTTO: defineAmount(2),
      KUNDE_NAME: defineUserText(50),
      KUNDE_ID: defineText(50),
      KUNDE_TYP: defineText(50),
      KUNDE_STRASSE: defineText(60),
      KUNDE_PLZ: defineText(10),
      KUNDE_ORT: defineText(62),
      KUNDE_LAND: defineText(3),
      KUNDE_USTID: defineText(15),
      BON_NOTIZ: defineUserText(255),
    },
  },
  datapayment: {
    name: 'Bonkopf_Zahlarten',
    columns: {
      BON_ID,
      ZAHLART_TYP: defineText(25),
      ZAHLART_NAME: defineText(60),
      ZAHLWAEH_CODE: defineText(3),
      ZAHLWAEH_BETRAG: defineAmount(2),
      BASISWAEH_BETRAG: defineAmount(2),
    },
  },
  lines: {
    name: 'Bonpos',
    columns: {
      BON_ID,
      POS_ZEILE,
      GUTSCHEIN_NR: defineUserText(50),
      ARTIKELTEXT: defineUserText(255),
      POS_TERMINAL_ID: defineText(50),
      GV_TYP: defineText(30),
      GV_NAME: defineText(40),
      INHAUS: FLAG,
      P_STORNO: FLAG,
      AGENTUR_ID: defineNumber(),
      ART_NR: defineText(50),
      GTIN: defineText(50),
      WARENGR_ID: defineText(40),
      WARENGR: defineUserText(50),
      MENGE: defineNumber(3),
      FAKTOR: defineNumber(3),
      EINHEIT: defineText(50),
      STK_BR: defineAmount(5),
    },
  },
  itemamounts: {
    name: 'Bonpos_Preisfindung',
    columns: {
      BON_ID,
      POS_ZEILE,
      TYP: defineText(20),
      UST_SCHLUESSEL: defineNumber(),
      PF_BRUTTO: defineAmount(5),
      PF_NETTO: defineAmount(5),
      PF_UST: defineAmount(5),
    },
  },
  subitems: {
    name: 'Bonpos_Zusatzinfo',
    columns: {
      BON_ID,
      POS_ZEILE,
      ZI_ART_NR: defineText(50),
      ZI_GTIN: defineText(50),
      ZI_NAME: defineText(60),
      ZI_WARENGR_ID: defineText(40),
      ZI_WARENGR: defineText(50),
      ZI_MENGE: defineNumber(3),
      ZI_FAKTOR: defineNumber(3),
      ZI_EINHEIT: defineText(50),
      ZI_UST_SCHLUESSEL: defineNumber(),
      ZI_BASISPREIS_BRUTTO: defineAmount(5),
      ZI_BASISPREIS_NETTO: defineAmount(5),
      ZI_BASISPREIS_UST: defineAmount(5),
    },
  },
  transactions_tse: {
    name: 'TSE_Transaktionen',
    columns: {
      BON_ID,
      TSE_ID: defineNumber(),
      TSE_TANR: defineNumber(),
      TSE_TA_START: defineText(30),
      TSE_TA_ENDE: defineText(30),
      TSE_TA_VORGANGSART: defineText(30),
      TSE_TA_SIGZ: defineNumber(),
      TSE_TA_SIG: defineText(512),
      TSE_TA_FEHLER: defineText(200),
      TSE_VORGANGSDATEN: defineText(1000),
    },
  },
  transactions_vat: {
    name: 'Bonkopf_USt',
    columns: {
      BON_ID,
      UST_SCHLUESSEL: defineNumber(),
      BON_BRUTTO: defineAmount(5),
      BON_NETTO: defineAmount(5),
      BON_UST: defineAmount(5),
    },
  },
  lines_vat: {
    name: 'Bonpos_USt',
    columns: {
      BON_ID,
      POS_ZEILE,
      UST_SCHLUESSEL: defineNumber(),
      POS_BRUTTO: defineAmount(5),
      POS_NETTO: defineAmount(5),
      POS_UST: defineAmount(5),
    },
  },
  allocation_groups: { name: 'Bonkopf_AbrKreis', columns: { BON_ID, ABRECHNUNGSKREIS: defineText(50) } },
  references: {
    name: 'Bon_Referenzen',
    columns: {
      BON_ID,
      POS_ZEILE,
      REF_TYP: defineText(20),
      REF_NAME: defineText(40),
      REF_DATUM: defineText(30),
      REF_Z_KASSE_ID: defineText(50),
      REF_Z_NR: defineNumber(),
      REF_BON_ID: defineText(40),
    },
  },
};

export type TableKey = keyof typeof TABLES;

/** An omitted field stays empty. */
export type RowOf<Columns> = {
  [Name in keyof Columns]?: Columns[Name] extends Column<infer Value> ? Value | null : never;
};
export type Row<Key extends TableKey> = RowOf<(typeof TABLES)[Key]['columns']>;

export interface Table {
  name: string;
  columns: Record<string, Column<never>>;
}
export type Tables = Record<TableKey, Table>;
