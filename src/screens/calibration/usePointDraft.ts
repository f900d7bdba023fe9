import { useState } from 'react';

import { useLocale } from '../../components/RuntimeContext';
import type { DiagnosedPoint } from '../../domain/calibration/diagnostics';
import { getDefaultSpotRadiusPx } from '../../domain/calibration/spot';
import { formatExact } from '../../domain/formatNumber';
import type { Point } from '../../domain/geometry';
import { createId } from '../../domain/records/id';
import type { Session } from '../../domain/records/session';

/** The point being added or edited. */
export interface PointDraft extends Point {
  id: string;
  number: number;
  radiusPx: number;
  readingText: string;
  isExcluded: boolean;
  isNew: boolean;
  /** True once the user has typed, so that leaving would lose a reading. */
  isTyped: boolean;
}

export interface PointDrafting {
  draft: PointDraft | null;
  /** Starts a new point at `pixel`, or moves the draft there. */
  positionDraft: (pixel: Point) => void;
  editPoint: (point: DiagnosedPoint, changes?: Partial<PointDraft>) => void;
  updateDraft: (changes: Partial<PointDraft>) => void;
  closeDraft: () => void;
}

export function usePointDraft(session: Session, pointCount: number): PointDrafting {
  const locale = useLocale();
  const [draft, setDraft] = useState<PointDraft | null>(null);

  function updateDraft(changes: Partial<PointDraft>): void {
    setDraft((previousDraft) => previousDraft && { ...previousDraft, ...changes });
  }

  function positionDraft(pixel: Point): void {
    if (draft) return updateDraft(pixel);
    const radiusPx = getDefaultSpotRadiusPx(session, pixel);
    setDraft({
      ...pixel,
      id: createId(),
      number: pointCount + 1,
      radiusPx,
      readingText: '',
      isExcluded: false,
      isNew: true,
      isTyped: false,
    });
  }

  function editPoint(point: DiagnosedPoint, changes: Partial<PointDraft> = {}): void {
    const { id, number, x, y, radiusPx, isExcluded, meterCdm2 } = point;
    const readingText = formatExact(meterCdm2, { ...locale, groupingSeparator: '' });
    setDraft({
      id,
      number,
      x,
      y,
      radiusPx,
      isExcluded,
      readingText,
      isNew: false,
      isTyped: false,
      ...changes,
    });
  }

  return { draft, positionDraft, editPoint, updateDraft, closeDraft: () => setDraft(null) };
}
