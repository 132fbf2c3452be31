export { RefusedRecordsScreen as default } from '@/features/outbox/RefusedRecordsScreen';
