export { ArticleRow } from './components/ArticleRow';
export { ArticleShelves } from './components/ArticleShelves';
export { ArticleScreen } from './screens/ArticleScreen';
