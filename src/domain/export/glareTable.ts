import { suppliesOwnIlluminance, type GlareRating } from '../glare';
import type { GlareSources } from '../glareSources';
import type { SessionRecords } from '../sessionFile';
import type { CsvRow } from './csv';
import { createSessionColumns } from './measurementTables';

interface GlareResult {
  rating: GlareRating;
  glareSources: GlareSources;
  /** In displayed units. */
  thresholdCdm2: number;
}

/** True if DGP can be computed: the view is known, and so is the illuminance at the lens. */
export function hasGlareRating({ session: { view }, mapSettings }: SessionRecords): boolean {
  const hasMeterReading = mapSettings !== null && mapSettings.glare.illuminanceLx !== null;
  return view !== null && (hasMeterReading || suppliesOwnIlluminance(view));
}

export function createGlareRow(
  records: SessionRecords,
  { rating, glareSources, thresholdCdm2 }: GlareResult,
): CsvRow {
  return {
    ...createSessionColumns(records),
    dgp: rating.probability,
    glare_class: rating.glareClass,
    is_lower_bound: rating.isLowerBound,
    is_within_model_range: rating.rangeViolation === null,
    is_view_partial: rating.isViewPartial,
    illuminance_lx: rating.illuminanceLx,
    illuminance_source: rating.illuminanceSource,
    is_reading_implausible: rating.isReadingImplausible,
    threshold_cdm2: thresholdCdm2,
    source_count: glareSources.sources.length,
    fraction_above_threshold: glareSources.fractionAboveThreshold,
  };
}
