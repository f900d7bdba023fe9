import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Button } from '../ui/Button';
import { MessageView } from '../ui/MessageView';
import { Screen, ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';

interface RenderErrorBoundaryProps {
  /** Adds a button that leaves the screen. */
  onLeave?: () => void;
  children: ReactNode;
}

/** Shows a screen with a way forward if `children` throw while rendering. The workflows keep running. */
export function RenderErrorBoundary({ onLeave, children }: RenderErrorBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Screen>
          <MessageView
            icon={TriangleAlert}
            tone="danger"
            title="This screen ran into a problem"
            message="Your sessions are not affected. If it happens again, report the text below."
          >
            <Button label="Try again" onPress={() => resetErrorBoundary()} />
            {onLeave && <Button label="Go back" variant="secondary" onPress={onLeave} />}
          </MessageView>
          <ScreenFooter>
            <Text variant="caption" color="secondaryText" isCentered selectable numberOfLines={3}>
              {String(error)}
            </Text>
          </ScreenFooter>
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
