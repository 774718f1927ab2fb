export { InvitationScreen as default } from '@/src/components/share/InvitationScreen';
