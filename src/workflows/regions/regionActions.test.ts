import { createStatistics } from '../../../test/support/createStatistics';
import { createPointShape } from '../../domain/shapes';
import { getMapSettings } from '../../store/queries';
import { RecordStore } from '../../store/RecordStore';
import { addRegion, deleteRegion, restoreRegion, toggleReferenceRegion } from './regionActions';

function addPoint(store: RecordStore, sessionId = 'session') {
  return addRegion(store, sessionId, createPointShape({ x: 1, y: 2 }, 3), createStatistics(100));
}

it('numbers the regions of each session separately', () => {
  const store = new RecordStore();

  const regions = [addPoint(store), addPoint(store), addPoint(store, 'other')];

  expect(regions.map(({ name }) => name)).toEqual(['Point 1', 'Point 2', 'Point 1']);
});

it('clears the reference when its region is deleted', () => {
  const store = new RecordStore();
  const region = addPoint(store);
  toggleReferenceRegion(store, region);

  deleteRegion(store, region);

  expect(getMapSettings(store, 'session').referenceRegionId).toBeNull();
});

it('restores a deleted region as the reference that it was', () => {
  const store = new RecordStore();
  const region = addPoint(store);
  toggleReferenceRegion(store, region);

  restoreRegion(store, deleteRegion(store, region));

  expect(store.getRecord('regions', region.id)).toEqual(region);
  expect(getMapSettings(store, 'session').referenceRegionId).toBe(region.id);
});
