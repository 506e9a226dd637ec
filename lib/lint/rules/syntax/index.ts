export { longLine } from './long-line';
