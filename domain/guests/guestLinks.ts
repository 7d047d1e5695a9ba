// Both paths name the club, because ids are chosen by clients and are unique only within a club.

export function getGuestPagePath(clubId: string, festivalId: string, tableNo: number): string {
  return `/guest/${clubId}/${festivalId}?table=${tableNo}`;
}

/** `receiptId` is a random UUID that the device created, so the link is unguessable and needs no connection. */
export function getReceiptPath(clubId: string, receiptId: string): string {
  return `/receipts/${clubId}/${receiptId}`;
}
