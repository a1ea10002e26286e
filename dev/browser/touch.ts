import type { Page } from '@playwright/test';
import type { Point } from '../../src/domain/layout/geometry';

const STEP_COUNT = 12;

/** Fingers that are on the screen. */
export interface Touch {
  /** Moves each finger in a straight line to its entry of `targets`. */
  moveTo(targets: readonly Point[], stepCount?: number): Promise<void>;
  release(): Promise<void>;
}

/** Puts one finger on each of `startPoints`. Playwright has no multi-touch API, so this uses the DevTools protocol. */
export async function startTouch(page: Page, startPoints: readonly Point[]): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  let currentPoints = startPoints;

  async function dispatchEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', points: readonly Point[]): Promise<void> {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map(({ x, y }, id) => ({ x, y, id })) });
  }

  await dispatchEvent('touchStart', startPoints);
  return {
    async moveTo(targets, stepCount = STEP_COUNT) {
      for (let step = 1; step <= stepCount; step += 1) {
        const progress = step / stepCount;
        const points = currentPoints.map((start, index) => {
          const end = targets[index] ?? start;
          return { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress };
        });
        await dispatchEvent('touchMove', points);
      }
      currentPoints = targets;
    },
    release: () => dispatchEvent('touchEnd', []),
  };
}

/** Returns two fingers that are `distance` apart on a horizontal line through `center`. */
export function getPinchPoints(center: Point, distance: number): Point[] {
  return [-1, 1].map((direction) => ({ x: center.x + (direction * distance) / 2, y: center.y }));
}
