import type { Declaration, DeclarationRequest } from '@wimpel/domain/allergens/declaration';
import type { FestivalApi } from './FestivalApi';

export function saveDeclaration(api: FestivalApi, articleId: string, body: DeclarationRequest): Promise<Declaration> {
  return api.request({ method: 'PUT', path: `/articles/${articleId}/declaration`, body });
}

export function archiveDeclaration(api: FestivalApi, articleId: string): Promise<Declaration> {
  return api.request({ method: 'DELETE', path: `/articles/${articleId}/declaration` });
}
