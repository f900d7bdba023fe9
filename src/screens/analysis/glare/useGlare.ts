import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../components/RuntimeContext';
import { assessGlare, type GlareAssessment } from '../../../domain/glare';
import type { GlareSources } from '../../../domain/glareSources';
import { resolveGlareThreshold } from '../../../domain/records/mapSettings';
import type { SessionView } from '../useSessionView';

export interface Glare {
  /** In displayed units. */
  threshold: { cdm2: number; isRelative: boolean };
  /** Undefined while the engine searches. */
  result: { glareSources: GlareSources; assessment: GlareAssessment } | undefined;
  error: Error | null;
  retry: () => void;
}

export function useGlare(
  { session, image, settings, reference, factorK }: SessionView,
  isEnabled: boolean,
): Glare {
  const { engine } = useServices();
  const threshold = resolveGlareThreshold(settings.glare, reference?.stats, factorK);
  const request = { image, view: session.view, thresholdCdm2: threshold.cdm2 / factorK };
  const {
    data: glareSources,
    error,
    refetch,
  } = useQuery({
    queryKey: ['findGlareSources', request],
    queryFn: ({ signal }) => engine.findGlareSources(request, { signal }),
    enabled: isEnabled,
  });
  const meterIlluminanceLx = settings.glare.illuminanceLx;
  return {
    threshold,
    result: glareSources && {
      glareSources,
      assessment: assessGlare({ glareSources, view: session.view, factorK, meterIlluminanceLx }),
    },
    error,
    retry: () => void refetch(),
  };
}
