import type { ReactElement } from 'react';

import { toFailure } from '../domain/errors/AppError';
import { describeFailure } from '../domain/errors/describeFailure';
import { Banner } from '../ui/Banner';
import { useLocale } from './RuntimeContext';

/** Shows a thrown error in the user's words; nothing if `error` is null. */
export function FailureBanner({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry?: () => void;
}): ReactElement | null {
  const locale = useLocale();
  if (error === null) return null;
  return (
    <Banner
      tone="danger"
      message={describeFailure(toFailure(error), locale)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
