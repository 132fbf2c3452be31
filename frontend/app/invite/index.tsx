export { EnterInviteScreen as default } from '@/features/kennels/EnterInviteScreen';
