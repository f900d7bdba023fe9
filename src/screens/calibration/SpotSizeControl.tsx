import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import { getMaxSpotRadiusPx, getSpotDiameterDeg } from '../../domain/calibration/spot';
import { formatNumber } from '../../domain/formatNumber';
import type { Session } from '../../domain/records/session';
import { Slider } from '../../ui/Slider';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { PointDraft } from './usePointDraft';

interface SpotSizeControlProps {
  session: Session;
  draft: PointDraft;
  onChange: (radiusPx: number) => void;
}

export function SpotSizeControl({ session, draft, onChange }: SpotSizeControlProps): ReactElement {
  const locale = useLocale();
  const diameterDeg = getSpotDiameterDeg(session, draft, draft.radiusPx);
  const angleText = diameterDeg === null ? '' : ` · ${formatNumber(diameterDeg, locale, 1)}° across`;
  const valueText = `${draft.radiusPx} px${angleText}`;
  return (
    <View>
      <Row isSpread isWrapping aria-hidden>
        <Text variant="footnote" color="secondaryText">
          Spot radius
        </Text>
        <Text variant="label">{valueText}</Text>
      </Row>
      <Slider
        accessibilityLabel="Spot radius"
        valueText={valueText}
        value={draft.radiusPx}
        min={0}
        max={Math.max(getMaxSpotRadiusPx(session, draft), draft.radiusPx)}
        onChange={onChange}
      />
    </View>
  );
}
