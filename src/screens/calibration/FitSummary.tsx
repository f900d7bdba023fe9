import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import type { CalibrationFit } from '../../domain/calibration/fit';
import { formatFactorK, formatNumber } from '../../domain/formatNumber';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { spacing } from '../../ui/tokens';

export function FitSummary({ fit }: { fit: CalibrationFit | null }): ReactElement | null {
  const locale = useLocale();
  if (!fit) return null;
  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping>
        <Stat label="Factor k" value={formatFactorK(fit.factorK, locale)} />
        {fit.r2 !== null && <Stat label="R²" value={formatNumber(fit.r2, locale, 3)} />}
        <Stat
          label="Mean error"
          value={fit.maePct === null ? 'Unchecked' : `${formatNumber(fit.maePct, locale, 1)}%`}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
