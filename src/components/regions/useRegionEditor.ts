import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { Shape, ShapeType, Size } from '../../domain/geometry';
import type { Region } from '../../domain/records/region';
import type { HdrImage } from '../../services/hdrEngine';
import {
  addRegion,
  deleteRegion,
  restoreRegion,
  type DeletedRegion,
} from '../../workflows/regions/regionActions';
import { useShapeDraft, type ShapeDraft } from '../map/useShapeDraft';
import { useRuntime } from '../RuntimeContext';
import { createMeasurementQuery } from './useMeasurement';

const DEFAULT_RADIUS_PX = 10;

/** A shape to measure and store. A null `regionId` creates a region. */
interface ShapeChange {
  regionId: string | null;
  shape: Shape;
}

interface RegionOwner {
  /** The id of the session or time-lapse. */
  ownerId: string;
  /** The image that a region's stored statistics are measured on. */
  image: HdrImage;
  regions: Region[];
  /** Stored with each new region of a time-lapse. */
  imageSize?: Size;
}

export interface RegionEditor {
  /** The saved regions, with the shape of an edit in progress. */
  regions: Region[];
  selectedRegion: Region | undefined;
  draft: ShapeDraft;
  /** A finished drawing that is not stored yet. */
  unsavedShape: Shape | null;
  /** The radius of the next point. */
  radiusPx: number;
  /** The scrubbed position on the selected line, as a fraction of its length. */
  cursorFraction: number | null;
  lastDeleted: DeletedRegion | null;
  saveError: Error | null;
  /** Also discards the draft. */
  selectRegion: (regionId: string | null) => void;
  setRadiusPx: (radiusPx: number) => void;
  setCursorFraction: (fraction: number) => void;
  /** These two change the selected region. */
  previewShape: (shape: Shape) => void;
  saveShape: (shape: Shape) => void;
  retrySave: () => void;
  removeRegion: (region: Region) => void;
  undoRemoval: () => void;
}

export function useRegionEditor(owner: RegionOwner, shapeType: ShapeType): RegionEditor {
  const { store, services } = useRuntime();
  const queryClient = useQueryClient();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [edit, setEdit] = useState<ShapeChange | null>(null);
  const [radiusPx, setRadiusPx] = useState(DEFAULT_RADIUS_PX);
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);
  const [lastDeleted, setLastDeleted] = useState<DeletedRegion | null>(null);

  const save = useMutation({
    // Changes in one scope run in order, so an earlier shape cannot overwrite a later one.
    scope: { id: 'regions' },
    mutationFn: async ({ regionId, shape }: ShapeChange) => {
      const { statistics } = await queryClient.fetchQuery(
        createMeasurementQuery(services.engine, owner.image, shape),
      );
      if (regionId === null) return addRegion(store, owner.ownerId, shape, statistics, owner.imageSize).id;
      store.updateRecord('regions', regionId, { ...shape, stats: statistics });
      return regionId;
    },
    onSettled: (_regionId, _error, change) => setEdit((current) => (current === change ? null : current)),
  });

  function saveChange(change: ShapeChange): void {
    setEdit(change);
    save.mutate(change, { onSuccess: (regionId) => change.regionId === null && setSelectedId(regionId) });
  }

  const draft = useShapeDraft(shapeType, radiusPx, (shape) => {
    services.haptics.play('impact');
    setCursorFraction(null);
    setLastDeleted(null);
    saveChange({ regionId: null, shape });
  });

  function selectRegion(regionId: string | null): void {
    // Resetting also keeps a save in progress from selecting its region.
    save.reset();
    draft.clear();
    setSelectedId(regionId);
    setCursorFraction(null);
    setLastDeleted(null);
  }

  function undoRemoval(): void {
    if (lastDeleted) restoreRegion(store, lastDeleted);
    setLastDeleted(null);
  }

  const regions = owner.regions.map((region) =>
    region.id === edit?.regionId ? { ...region, ...edit.shape } : region,
  );
  const unsavedShape = edit?.regionId === null ? edit.shape : null;
  const isDrawing = draft.shape !== null || (unsavedShape !== null && shapeType !== 'point');
  return {
    regions,
    selectedRegion: isDrawing ? undefined : regions.find(({ id }) => id === selectedId),
    draft,
    unsavedShape,
    radiusPx,
    cursorFraction,
    lastDeleted,
    saveError: save.error,
    selectRegion,
    setRadiusPx,
    setCursorFraction,
    previewShape: (shape) => selectedId !== null && setEdit({ regionId: selectedId, shape }),
    saveShape: (shape) => selectedId !== null && saveChange({ regionId: selectedId, shape }),
    retrySave: () => save.variables && saveChange(save.variables),
    removeRegion: (region) => setLastDeleted(deleteRegion(store, region)),
    undoRemoval,
  };
}
