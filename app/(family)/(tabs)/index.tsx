export { HomeScreen as default } from '@/components/issues/home-screen';
