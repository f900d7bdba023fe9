import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { NumberField } from '../../../components/NumberField';
import { useLocale } from '../../../components/RuntimeContext';
import { formatStatistic } from '../../../domain/describeStatistics';
import { formatExact } from '../../../domain/formatNumber';
import { parsePositiveNumber } from '../../../domain/parseNumber';
import type { GlareSettings } from '../../../domain/records/mapSettings';
import { Banner } from '../../../ui/Banner';
import { Dialog } from '../../../ui/Dialog';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { ToggleRow } from '../../../ui/ToggleRow';
import type { SessionView } from '../useSessionView';

type ThresholdType = GlareSettings['thresholdType'];

const TYPE_OPTIONS: { value: ThresholdType; label: string }[] = [
  { value: 'absolute', label: 'Fixed' },
  { value: 'relative', label: 'Relative' },
];

const FIELDS = {
  absolute: { setting: 'thresholdCdm2', label: 'Luminance', unit: 'cd/m²' },
  relative: { setting: 'referenceMultiple', label: 'Multiple of the reference region’s mean', unit: '×' },
} as const;

export function ThresholdDialog({ view, onClose }: { view: SessionView; onClose: () => void }): ReactElement {
  const locale = useLocale();
  const { regions, reference, settings } = view;
  const { glare } = settings;
  const [type, setType] = useState<ThresholdType>(reference ? glare.thresholdType : 'absolute');
  const [referenceRegionId, setReferenceRegionId] = useState((reference ?? regions[0])?.id ?? null);
  const [texts, setTexts] = useState({
    absolute: formatExact(glare.thresholdCdm2, locale),
    relative: formatExact(glare.referenceMultiple, locale),
  });
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { setting, label, unit } = FIELDS[type];
  const { value, error } = parsePositiveNumber(texts[type], locale);
  const isReferenceMissing = type === 'relative' && referenceRegionId === null;

  function applyThreshold(): void {
    setIsSubmitted(true);
    if (value === null || isReferenceMissing) return;
    view.updateSettings({
      glare: { ...glare, thresholdType: type, [setting]: value },
      ...(type === 'relative' && { referenceRegionId }),
    });
    onClose();
  }

  return (
    <Dialog
      title="Glare threshold"
      onDismiss={onClose}
      actions={[{ label: 'Apply', onPress: applyThreshold, isDisabled: isReferenceMissing }]}
    >
      <SegmentedControl
        accessibilityLabel="Threshold type"
        options={TYPE_OPTIONS}
        value={type}
        onChange={setType}
      />
      <NumberField
        label={label}
        unit={unit}
        value={texts[type]}
        onChangeText={(text) => setTexts({ ...texts, [type]: text })}
        onSubmitEditing={applyThreshold}
        error={isSubmitted ? error : null}
        showsParsedValue
      />
      {isReferenceMissing && (
        <Banner message="Mark the task area, such as a screen, with Point or Polygon first." />
      )}
      {type === 'relative' && !isReferenceMissing && (
        <View>
          {regions.map(({ id, name, stats }) => (
            <ToggleRow
              key={id}
              role="checkbox"
              label={name}
              description={`Mean ${formatStatistic(stats, 'mean', view.factorK, locale)} cd/m²`}
              isChecked={id === referenceRegionId}
              onChange={() => setReferenceRegionId(id)}
            />
          ))}
        </View>
      )}
    </Dialog>
  );
}
