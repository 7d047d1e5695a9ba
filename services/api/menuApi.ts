import type {
  Article,
  ArticleRequest,
  Category,
  CategoryRequest,
  Cluster,
  ClusterRequest,
} from '@wimpel/domain/menu/menuSettings';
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
