export { FindHasherScreen as default } from '@/features/chat/FindHasherScreen';
