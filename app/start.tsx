export { StartScreen as default } from '@/components/family/start-screen';
