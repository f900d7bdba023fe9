import type { CDPSession, Locator, Page } from '@playwright/test';

/** Viewport coordinates in CSS pixels. */
export interface TouchPoint {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 10;
const LONG_PRESS_DURATION_MS = 700;

/** Returns the point at the given fractions of an element's width and height. */
export async function getPointInside(
  locator: Locator,
  xFraction = 0.5,
  yFraction = 0.5,
): Promise<TouchPoint> {
  // This also waits until the element has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} has no bounding box`);
  }
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

/** Multi-touch input through the DevTools protocol. */
export class Touchscreen {
  private points: TouchPoint[] = [];

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  /** Puts one finger down on each point. */
  async press(...points: TouchPoint[]) {
    await this.dispatchEvent('touchStart', points);
  }

  /** Moves each pressed finger to its target, in a straight line. */
  async move(...targets: TouchPoint[]) {
    const origins = this.points;
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      const points = origins.map((origin, index) => {
        const target = targets[index] ?? origin;
        return {
          x: origin.x + (target.x - origin.x) * fraction,
          y: origin.y + (target.y - origin.y) * fraction,
        };
      });
      await this.dispatchEvent('touchMove', points);
    }
  }

  async release() {
    await this.dispatchEvent('touchEnd', []);
  }

  async tap(point: TouchPoint) {
    // Both events are sent without waiting for the page, so that a slow frame cannot turn a tap into a long press.
    await Promise.all([this.press(point), this.release()]);
  }

  async longPress(point: TouchPoint) {
    await this.press(point);
    await this.page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await this.release();
  }

  async drag(from: TouchPoint, to: TouchPoint) {
    await this.press(from);
    await this.move(to);
    await this.release();
  }

  /** Changes the horizontal distance between two fingers around `center`. */
  async pinch(center: TouchPoint, fromDistancePx: number, toDistancePx: number) {
    const getFingers = (distancePx: number) =>
      [-0.5, 0.5].map((side) => ({ x: center.x + side * distancePx, y: center.y }));
    await this.press(...getFingers(fromDistancePx));
    await this.move(...getFingers(toDistancePx));
    await this.release();
  }

  private async dispatchEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', points: TouchPoint[]) {
    this.points = points;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
