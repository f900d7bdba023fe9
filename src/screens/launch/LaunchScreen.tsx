import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { Failure } from '../../domain/errors/AppError';
import { describeFailure } from '../../domain/errors/describeFailure';
import type { Locale } from '../../domain/locale';
import { Button } from '../../ui/Button';
import { LoadingView } from '../../ui/LoadingView';
import { MessageView } from '../../ui/MessageView';
import { Screen } from '../../ui/Screen';

interface LaunchScreenProps {
  /** Null while loading. */
  failure: Failure | null;
  locale: Locale;
  onRetry: () => void;
}

export function LaunchScreen({ failure, locale, onRetry }: LaunchScreenProps): ReactElement {
  return (
    <Screen>
      {failure ? (
        <MessageView
          icon={TriangleAlert}
          tone="danger"
          title="Sessions did not load"
          message={describeFailure(failure, locale)}
        >
          <Button label="Retry" onPress={onRetry} />
        </MessageView>
      ) : (
        <LoadingView message="Loading sessions…" />
      )}
    </Screen>
  );
}
