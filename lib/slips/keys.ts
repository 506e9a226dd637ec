export { areNearKeys, shareKey } from '@/lib/text/nearness';
