import type { ReactElement } from 'react';

import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A labelled progress bar with its percentage. */
export function TaskProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  return (
    <Column gap="sm">
      <Row isSpread>
        <Text>{label}</Text>
        <Text color="secondaryText">{Math.round(fraction * 100)}%</Text>
      </Row>
      <ProgressBar fraction={fraction} accessibilityLabel={label} />
    </Column>
  );
}
