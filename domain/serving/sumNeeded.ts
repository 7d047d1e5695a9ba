import type { BoardGroup } from './buildBoard';

export interface NeededArticle {
  articleId: string;
  name: string;
  qty: number;
  takeAwayQty: number;
  qtyByNote: Map<string, number>;
}

/** Returns the pending quantity of each article on the board, largest first. */
export function sumNeeded(board: BoardGroup[]): NeededArticle[] {
  const articles = new Map<string, NeededArticle>();
  const pendingLines = board.flatMap((group) => group.lines).filter((line) => line.pendingQty > 0);

  for (const { articleId, name, pendingQty, takeAway, note } of pendingLines) {
    const article: NeededArticle = articles.get(articleId) ?? {
      articleId,
      name,
      qty: 0,
      takeAwayQty: 0,
      qtyByNote: new Map(),
    };
    article.qty += pendingQty;
    if (takeAway) article.takeAwayQty += pendingQty;
    if (note) article.qtyByNote.set(note, (article.qtyByNote.get(note) ?? 0) + pendingQty);
    articles.set(articleId, article);
  }
  return [...articles.values()].sort((left, right) => right.qty - left.qty || left.name.localeCompare(right.name));
}
