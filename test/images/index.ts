/** Image files for tests, written from the formats' specifications and sharing no code with the engine. */
export * from './bracket';
export * from './color';
export * from './dng';
export * from './frameOptions';
export * from './iccProfile';
export * from './jpeg';
export * from './losslessJpeg';
export * from './noise';
export * from './radiance';
export * from './scene';
export * from './sensor';
export * from './shading';
export * from './tags';
export * from './tiff';
