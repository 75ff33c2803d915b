export { InviteLinkScreen as default } from '@/components/family/invite-link-screen';
