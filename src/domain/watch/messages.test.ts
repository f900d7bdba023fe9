import { readFileSync } from 'node:fs';

import {
  displayStateSchema,
  parseWatchRequest,
  PHONE_UNAVAILABLE_STATE,
  REFRESH_INTERVAL_MS,
  STATE_TIMEOUT_MS,
  watchRequestSchema,
} from './messages';

const swiftSource = readFileSync('targets/watch/Messages.swift', 'utf8');
const stateShape = displayStateSchema.shape;

function getSwiftProperties(structName: string) {
  const body = swiftSource.match(new RegExp(`struct ${structName}:[^}]*`))?.[0] ?? '';
  return [...body.matchAll(/let (\w+): \w+(\??)/g)].map(([, name, suffix]) => ({
    name,
    isOptional: suffix === '?',
  }));
}

function getSwiftCases(enumName: string) {
  return swiftSource.match(new RegExp(`enum ${enumName}:.*\\s+case (.*)`))?.[1]?.split(', ');
}

describe('the Swift messages', () => {
  it.each([
    ['WatchRequest', watchRequestSchema],
    ['DisplayState', displayStateSchema],
    ['CaptureProgress', stateShape.progress.unwrap()],
  ])('have the keys of the schema in %s', (structName, schema) => {
    const expectedProperties = Object.entries(schema.shape).map(([name, field]) => ({
      name,
      isOptional: field.safeParse(null).success,
    }));
    expect(getSwiftProperties(structName)).toEqual(expectedProperties);
  });

  it.each([
    ['Command', watchRequestSchema.shape.command.options],
    ['Status', stateShape.status.options],
    ['Action', stateShape.action.unwrap().options],
    ['Haptic', stateShape.haptic.unwrap().options],
  ])('have the values of the schema in %s', (enumName, expectedCases) => {
    expect(getSwiftCases(enumName)).toEqual(expectedCases);
  });

  it.each([
    `refreshIntervalMs = ${REFRESH_INTERVAL_MS}\n`,
    `stateTimeoutMs = ${STATE_TIMEOUT_MS}\n`,
    `title: "${PHONE_UNAVAILABLE_STATE.title}"`,
    `detail: "${PHONE_UNAVAILABLE_STATE.detail}"`,
  ])('declare %j', (expectedDeclaration) => {
    expect(swiftSource).toContain(expectedDeclaration);
  });
});

describe('parseWatchRequest', () => {
  it('parses a request with a fractional time', () => {
    expect(parseWatchRequest('{"sentAtMs":12.5,"id":"A","command":"stop"}')).toEqual({
      command: 'stop',
      id: 'A',
      sentAtMs: 12.5,
    });
  });

  it.each(['', '{', '{"command":"erase","id":"A","sentAtMs":1}'])('returns null for %j', (message) => {
    expect(parseWatchRequest(message)).toBeNull();
  });
});
