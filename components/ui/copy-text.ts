import { writeClipboard } from './clipboard';
import { announce, attempt } from './toasts';

export function copyText(text: string): void {
  attempt(async () => {
    await writeClipboard(text);
    announce('Copied');
  }, 'It could not be copied. Select the text and copy it yourself.');
}
