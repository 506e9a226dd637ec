export { escapeEdit } from '@/lib/script';
export { KEEP_AS_TEXT } from '../handlers/wording';
