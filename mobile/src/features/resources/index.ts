export { ArticleRow } from './components/ArticleRow';
export { ArticleShelves } from './components/ArticleShelves';
export { useArticles } from './hooks/useArticles';
export { ArticleScreen } from './screens/ArticleScreen';
