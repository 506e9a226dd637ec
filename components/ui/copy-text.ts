import { setStringAsync } from 'expo-clipboard';
import { announce, attempt } from './toasts';

export function copyText(text: string): void {
  attempt(async () => {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused.');
    announce('Copied');
  }, 'It could not be copied. Share it instead.');
}
