import type { FrameSettings } from './frameOptions';
import { Tag } from './tags';
import { createField, createTextField, type TiffDirectory } from './tiff';

export const CAMERA_MODEL = 'Simulated Phone';

/** Returns the EXIF fields of a frame, with `exifTags` applied. */
export function createExifFields(settings: FrameSettings): TiffDirectory {
  return {
    [Tag.ExposureTime]: createField('rational', settings.exposureSec),
    [Tag.FNumber]: createField('rational', settings.aperture),
    [Tag.IsoSpeedRatings]: createField('short', settings.iso),
    [Tag.DateTimeOriginal]: createTextField(settings.dateTimeOriginal),
    [Tag.FocalLengthIn35mmFilm]: createField('short', settings.focalLength35mm),
    ...settings.exifTags,
  };
}

/** Returns the IFD0 fields that DNG and JPEG share, without `rootTags`. */
export function createRootFields(settings: FrameSettings): TiffDirectory {
  const exifVersion = createField('undefined', Buffer.from('0232'));
  return {
    [Tag.Make]: createTextField('Simulated'),
    [Tag.Model]: createTextField(CAMERA_MODEL),
    [Tag.Orientation]: createField('short', settings.orientation),
    [Tag.ExifIfd]: { directories: [{ [Tag.ExifVersion]: exifVersion, ...createExifFields(settings) }] },
  };
}
