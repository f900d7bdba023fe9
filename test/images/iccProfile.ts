/** ICC profiles (ICC.1:2022) with only the tags that define the primaries, and their JPEG segments. */
import type { Rgb } from './color';

const HEADER_SIZE = 128;
const TAG_ENTRY_SIZE = 12;
const XYZ_TAG_SIZE = 20;

/** The D50-adapted colorants of the profile in an iPhone's photos. */
export const DISPLAY_P3_COLORANTS: Record<string, Rgb> = {
  rXYZ: [0.51512, 0.2412, -0.00105],
  gXYZ: [0.29198, 0.69225, 0.04189],
  bXYZ: [0.1571, 0.06657, 0.78407],
};

/** `colorants` maps each tag's signature to its XYZ value. */
export function createIccProfile(colorants: Record<string, Rgb>): Buffer {
  const tags = Object.entries(colorants);
  const dataOffset = HEADER_SIZE + 4 + tags.length * TAG_ENTRY_SIZE;
  const profile = Buffer.alloc(dataOffset + tags.length * XYZ_TAG_SIZE);
  profile.writeUInt32BE(profile.length, 0);
  profile.write('mntrRGB XYZ ', 12);
  profile.write('acsp', 36);
  profile.writeUInt32BE(tags.length, HEADER_SIZE);
  tags.forEach(([signature, xyz], index) => {
    const entryOffset = HEADER_SIZE + 4 + index * TAG_ENTRY_SIZE;
    const tagOffset = dataOffset + index * XYZ_TAG_SIZE;
    profile.write(signature, entryOffset);
    profile.writeUInt32BE(tagOffset, entryOffset + 4);
    profile.writeUInt32BE(XYZ_TAG_SIZE, entryOffset + 8);
    profile.write('XYZ ', tagOffset);
    xyz.forEach((value, axis) => profile.writeInt32BE(Math.round(value * 0x10000), tagOffset + 8 + 4 * axis));
  });
  return profile;
}

/** Returns one APP2 segment per chunk of a profile. */
export function encodeIccSegments(chunks: Buffer[]): Buffer[] {
  return chunks.map((chunk, index) => {
    const prefix = [0xff, 0xe2, 0, 0, ...Buffer.from('ICC_PROFILE\0'), index + 1, chunks.length];
    const segment = Buffer.concat([Buffer.from(prefix), chunk]);
    segment.writeUInt16BE(segment.length - 2, 2);
    return segment;
  });
}
