export { ArchiveScreen as default } from '@/components/issues/archive-screen';
