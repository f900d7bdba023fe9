import { createDng, createField, createJpeg, createTextField, Tag } from '../../test/images';
import { setUpFrameWorkspace } from '../../test/support/frameWorkspace';

const { inspectFile } = setUpFrameWorkspace();

const scene = () => 100;
const settings = { width: 64, height: 48, exposureSec: 1 / 250, iso: 50, aperture: 1.8 };

describe('inspectFrame', () => {
  it.each([
    ['an iPhone DNG', createDng(scene, settings), 'raw'],
    ['an Android DNG', createDng(scene, { ...settings, layout: 'android' }), 'raw'],
    ['a JPEG', createJpeg(scene, settings), 'processed'],
  ])('reads the metadata of %s', async (_name, file, format) => {
    expect(await inspectFile(file)).toEqual({
      ...settings,
      format,
      capturedAt: '2026-06-21T13:42:00',
      cameraModel: 'Simulated Phone',
    });
  });

  it('reads the exposure from IFD0 if there is no EXIF directory', async () => {
    const file = createDng(scene, { ...settings, layout: 'android', rootTags: { [Tag.ExifIfd]: null } });

    expect(await inspectFile(file)).toMatchObject(settings);
  });

  it('derives the time and the f-number from APEX values', async () => {
    const exifTags = {
      [Tag.ExposureTime]: null,
      [Tag.FNumber]: createField('rational', 0),
      [Tag.ShutterSpeedValue]: createField('signedRational', -1),
      [Tag.ApertureValue]: createField('rational', 4),
    };

    expect(await inspectFile(createJpeg(scene, { exifTags }))).toMatchObject({ exposureSec: 2, aperture: 4 });
  });

  it('prefers ExposureTime to a rounded APEX value', async () => {
    const exifTags = { [Tag.ShutterSpeedValue]: createField('signedRational', 8) };

    expect((await inspectFile(createJpeg(scene, { ...settings, exifTags }))).exposureSec).toBe(1 / 250);
  });

  it('reads an ISO above 65535 from ISOSpeed', async () => {
    const isoSpeedTag = 34867;
    const file = createJpeg(scene, { iso: 65535, exifTags: { [isoSpeedTag]: createField('long', 102400) } });

    expect((await inspectFile(file)).iso).toBe(102400);
  });

  it('reports the upright size of a rotated frame', async () => {
    expect(await inspectFile(createDng(scene, { ...settings, orientation: 6 }))).toMatchObject({
      width: 64,
      height: 48,
    });
  });

  it("treats Android's orientation 9 as upright", async () => {
    expect(await inspectFile(createDng(scene, { ...settings, orientation: 9 }))).toMatchObject({
      width: 64,
      height: 48,
    });
  });

  it('appends the UTC offset to the capture time', async () => {
    const file = createDng(scene, { exifTags: { [Tag.OffsetTimeOriginal]: createTextField('-07:00') } });

    expect((await inspectFile(file)).capturedAt).toBe('2026-06-21T13:42:00-07:00');
  });

  it.each(['0000:00:00 00:00:00', '    :  :     :  :  ', 'yesterday'])(
    'reports no capture time for "%s"',
    async (dateTimeOriginal) => {
      expect((await inspectFile(createDng(scene, { dateTimeOriginal }))).capturedAt).toBeNull();
    },
  );

  it('removes control characters and padding from the camera model', async () => {
    const file = createDng(scene, { rootTags: { [Tag.Model]: createTextField('Phone\n "X"  ') } });

    expect((await inspectFile(file)).cameraModel).toBe('Phone "X"');
  });

  it('accepts a JPEG with data after its end, as in a motion photo', async () => {
    const file = Buffer.concat([createJpeg(scene, settings), Buffer.from('video data')]);

    expect(await inspectFile(file)).toMatchObject(settings);
  });
});
