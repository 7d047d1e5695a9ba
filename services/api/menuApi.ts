import {
  COLLECTION_BY_ENTRY_TYPE,
  type Article,
  type ArticleRequest,
  type Category,
  type CategoryRequest,
  type Cluster,
  type ClusterRequest,
  type MenuEntry,
  type MenuOrder,
  type MenuOrderRequest,
  type SoldOutFlag,
} from '@wimpel/domain/menu/menuSettings';
import type { Setting } from '@wimpel/domain/settings/setting';
import type { FestivalApi } from './FestivalApi';

export function saveCategory(api: FestivalApi, id: string, body: CategoryRequest): Promise<Category> {
  return api.request({ method: 'PUT', path: `/categories/${id}`, body });
}

export function saveCluster(api: FestivalApi, id: string, body: ClusterRequest): Promise<Cluster> {
  return api.request({ method: 'PUT', path: `/clusters/${id}`, body });
}

export function saveArticle(api: FestivalApi, id: string, body: ArticleRequest): Promise<Article> {
  return api.request({ method: 'PUT', path: `/articles/${id}`, body });
}

export function setArchived(api: FestivalApi, { type, id }: MenuEntry, isArchived: boolean): Promise<Setting[]> {
  return api.request({
    method: 'PUT',
    path: `/${COLLECTION_BY_ENTRY_TYPE[type]}/${id}/archived`,
    body: { isArchived },
  });
}

export function saveMenuOrder(api: FestivalApi, parentId: string, body: MenuOrderRequest): Promise<MenuOrder> {
  return api.request({ method: 'PUT', path: `/menu-orders/${parentId}`, body });
}

export function setSoldOut(api: FestivalApi, articleId: string, isSoldOut: boolean): Promise<SoldOutFlag> {
  return api.request({ method: 'PUT', path: `/articles/${articleId}/sold-out`, body: { isSoldOut } });
}
