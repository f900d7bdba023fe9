import { hashKey, keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Shape } from '../../domain/geometry';
import type { Measurement } from '../../domain/measurement';
import type { HdrEngine, HdrImage } from '../../services/hdrEngine';
import { useServices } from '../RuntimeContext';

/** A drag measures many shapes that are never needed again. */
const CACHE_TIME_MS = 5000;

interface MeasurementQuery {
  queryKey: unknown[];
  queryFn: () => Promise<Measurement>;
  gcTime: number;
}

export function createMeasurementQuery(engine: HdrEngine, image: HdrImage, shape: Shape): MeasurementQuery {
  return {
    queryKey: ['measureRegion', image, shape],
    queryFn: () => engine.measureRegion({ image, shape }),
    gcTime: CACHE_TIME_MS,
  };
}

/**
 * Measures `shape` at full resolution, uncalibrated. While it changes, one request runs at a time and the last result
 * stays, so give the calling component a `key` for each distinct region.
 */
export function useMeasurement(image: HdrImage, shape: Shape): UseQueryResult<Measurement> {
  const { engine } = useServices();
  const [requestedShape, setRequestedShape] = useState(shape);
  const query = useQuery({
    ...createMeasurementQuery(engine, image, requestedShape),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  if (!query.isFetching && hashKey([shape]) !== hashKey([requestedShape])) setRequestedShape(shape);
  return query;
}
