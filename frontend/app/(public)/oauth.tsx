export { OAuthRedirectScreen as default } from '@/features/sign-in/OAuthRedirectScreen';
