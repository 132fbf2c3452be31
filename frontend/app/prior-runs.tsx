export { PriorRunsScreen as default } from '@/features/history/PriorRunsScreen';
