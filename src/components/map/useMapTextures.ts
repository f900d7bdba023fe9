import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { PixelRatio } from 'react-native';
import { Skia, type SkImage } from 'react-native-skia';

import { AppError, throwIfAborted } from '../../domain/errors/AppError';
import type { Rectangle, Size } from '../../domain/geometry';
import { createId } from '../../domain/records/id';
import type { Services } from '../../services';
import type { StoragePath } from '../../services/fileSystem';
import type { CropRequest } from '../../services/hdrEngine';
import { TEMPORARY_DIRECTORY } from '../../workflows/storagePaths';
import { useServices } from '../RuntimeContext';
import type { MapSource } from './mapSource';
import { useImageDisposal } from './useImageDisposal';
import { getVisibleRectangle, type Viewport } from './viewport';

const MAX_CROP_SIZE_PX = 2560;

export interface MapTexture {
  image: SkImage;
  layer: CropRequest['layer'];
  /** The pixels of the full-resolution image that `image` covers. */
  rectangle: Rectangle;
}

interface MapTextures {
  /** In drawing order: the overview, then the crop. Empty while the first overview loads. */
  textures: MapTexture[];
  /** True once the overview of the current source has loaded or failed. */
  isSettled: boolean;
  error: Error | null;
  retry: () => void;
}

async function loadImage({ fileSystem }: Services, path: StoragePath, signal: AbortSignal): Promise<SkImage> {
  // Skia's loader does not reject for a missing file.
  if (!(await fileSystem.exists(path))) throw new AppError('fileMissing', `No texture at ${path}`);
  const data = await Skia.Data.fromURI(fileSystem.getUri(path));
  try {
    throwIfAborted(signal);
    const image = Skia.Image.MakeImageFromEncoded(data);
    if (!image) throw new AppError('fileCorrupt', `The texture at ${path} cannot be decoded`);
    return image;
  } finally {
    data.dispose();
  }
}

async function loadCrop(
  services: Services,
  request: Omit<CropRequest, 'outputPath'>,
  signal: AbortSignal,
): Promise<MapTexture> {
  const { layer, rectangle } = request;
  const outputPath = `${TEMPORARY_DIRECTORY}/crop-${createId()}.${layer === 'luminance' ? 'png' : 'jpg'}`;
  try {
    await services.engine.renderCrop({ ...request, outputPath }, { signal });
    return { image: await loadImage(services, outputPath, signal), layer, rectangle };
  } finally {
    await services.fileSystem.remove(outputPath);
  }
}

/** Each map owns and disposes its images, so they are neither shared nor cached. */
function useTextureQuery(
  key: unknown,
  loadTexture: ((signal: AbortSignal) => Promise<MapTexture>) | undefined,
): UseQueryResult<MapTexture> {
  const ownerId = useId();
  const query = useQuery({
    queryKey: ['mapTexture', ownerId, key],
    queryFn: loadTexture ? ({ signal }) => loadTexture(signal) : skipToken,
    placeholderData: loadTexture && keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  useImageDisposal(query.data?.image);
  return query;
}

/** Loads the overview and, when the screen resolves more than the overview holds, a crop of `viewport`. */
export function useMapTextures(
  { size, luminancePath, toneMappedPath, fullResolution }: MapSource,
  isToneMapped: boolean,
  viewport: Viewport,
  mapSize: Size,
): MapTextures {
  const services = useServices();
  const layer = isToneMapped && toneMappedPath ? 'toneMapped' : 'luminance';
  const path = layer === 'toneMapped' ? toneMappedPath! : luminancePath;
  const overview = useTextureQuery([path, size], async (signal) => ({
    image: await loadImage(services, path, signal),
    layer,
    rectangle: { x: 0, y: 0, ...size },
  }));

  const overviewResolution = overview.data ? overview.data.image.width() / size.width : 1;
  const isOverviewCoarse = overviewResolution < Math.min(viewport.scale * PixelRatio.get(), 1);
  const rectangle = getVisibleRectangle(viewport, mapSize, size);
  const cropRequest =
    fullResolution && isOverviewCoarse
      ? ({ ...fullResolution, rectangle, layer, maxSizePx: MAX_CROP_SIZE_PX } as const)
      : undefined;
  const crop = useTextureQuery(
    cropRequest,
    cropRequest && ((signal) => loadCrop(services, cropRequest, signal)),
  );

  const isCropUsable = crop.data?.layer === overview.data?.layer;
  return {
    textures: [overview.data, isCropUsable ? crop.data : undefined].filter(
      (texture) => texture !== undefined,
    ),
    isSettled: !overview.isPending && !overview.isPlaceholderData,
    error: overview.error ?? crop.error,
    retry: () => void (overview.error ? overview : crop).refetch(),
  };
}
