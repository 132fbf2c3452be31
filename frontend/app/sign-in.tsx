export { ReturnAfterSignIn as default } from '@/features/sign-in/ReturnAfterSignIn';
