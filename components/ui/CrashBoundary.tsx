import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { fileNameOf } from '@/lib/model/records';
import { saveBeforeLeaving } from '@/store/autosave-store';
import { useDialogs } from '@/store/dialog-store';
import { lastEdited } from '@/store/editor-store';
import { services } from '@/store/services';
import { Button } from './Button';
import { copyText } from './copy-text';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { attempt } from './toasts';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { text } = lastEdited;
  const name = fileNameOf(lastEdited);
  const advice =
    text === null ? 'Your projects are still stored.' : `You can still copy or share ${name} as you last had it.`;
  return (
    <Screen>
      <EmptyState icon="error" tone="error" title="This screen stopped working" advice={advice}>
        {text !== null && (
          <>
            <Button label="Copy text" onPress={() => copyText(text)} />
            <Button
              label="Share file"
              onPress={() => attempt(() => services.gateway.shareFile(name, text), 'It could not be shared.')}
            />
          </>
        )}
        <Button label="Back to Library" look="primary" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}

export const CrashBoundary = ({ children }: { children: ReactNode }): ReactElement => (
  <ErrorBoundary
    FallbackComponent={CrashScreen}
    onError={saveBeforeLeaving}
    onReset={() => useDialogs.setState({ open: [] })}
  >
    {children}
  </ErrorBoundary>
);
