export { ComposerScreen as default } from '@/components/articles/composer-screen';
