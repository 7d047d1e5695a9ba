import type { ExportEntry } from '../readClosing';
import type { ClosingKey, CsvFiles } from './CsvFiles';

interface TransactionKey {
  closingKey: ClosingKey;
  id: string;
}

/** Collects `references.csv` until the end, because a reversal's original can be in a later register's closing. */
export class ReversalReferences {
  private readonly keysByRecordId = new Map<string, TransactionKey>();
  private readonly reversals: { key: TransactionKey; reversedId: string }[] = [];

  addTransaction({ record, transaction: { type, reversedId } }: ExportEntry, key: TransactionKey): void {
    if (type === 'Beleg') this.keysByRecordId.set(record.id, key);
    if (reversedId) this.reversals.push({ key, reversedId });
  }

  writeRows(files: CsvFiles): void {
    for (const { key, reversedId } of this.reversals) {
      const original = this.keysByRecordId.get(reversedId);
      // The original is in an omitted open shift, or still on the other node. `BON_NOTIZ` names it.
      if (!original) continue;
      const addRow = files.bindClosing(key.closingKey);
      addRow('references', {
        BON_ID: key.id,
        REF_TYP: 'Transaktion',
        REF_DATUM: original.closingKey.Z_ERSTELLUNG,
        REF_Z_KASSE_ID: original.closingKey.Z_KASSE_ID,
        REF_Z_NR: original.closingKey.Z_NR,
        REF_BON_ID: original.id,
      });
    }
  }
}
