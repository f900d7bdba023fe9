import type { ReactElement } from 'react';

import { isFileDamaged } from '../../domain/errors/AppError';
import { Banner } from '../../ui/Banner';
import { FailureBanner } from '../FailureBanner';

interface MapFailureProps {
  error: Error;
  onRetry: () => void;
  onRepair?: () => void;
}

export function MapFailure({ error, onRetry, onRepair }: MapFailureProps): ReactElement {
  return onRepair && isFileDamaged(error) ? (
    <Banner
      tone="danger"
      message="This picture is missing or damaged. It can be rebuilt."
      action={{ label: 'Repair session', onPress: onRepair }}
    />
  ) : (
    <FailureBanner error={error} onRetry={onRetry} />
  );
}
