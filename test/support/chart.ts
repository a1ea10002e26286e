import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { CHART_METRICS } from '../../src/config/chart';
import type { Point } from '../../src/domain/layout/geometry';
import { advanceTime, pressButton } from './app';

export const CANVAS_SIZE = { width: 390, height: 720 };

/** Gives the canvas a size, as the native layout pass does. Call it whenever a canvas has been mounted. */
export async function layOutCanvas() {
  fireEvent(screen.getByTestId('chart-canvas'), 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...CANVAS_SIZE } } });
  await advanceTime();
}

/** Opens a chart that has positions, from the Organizations tab. */
export async function openChart(organizationName = 'Acme') {
  await pressButton(screen.getByLabelText(`Open ${organizationName},`, { exact: false }).props.accessibilityLabel);
  await layOutCanvas();
}

/** Returns the accessibility labels of the mounted cards, level by level. */
export function listCardLabels(): string[] {
  return screen.queryAllByTestId('chart-card').map((card) => card.props['aria-label']);
}

export function getCard(title: string) {
  const card = screen.getAllByTestId('chart-card').find(({ props }) => props['aria-label'].startsWith(`${title},`));
  if (!card) throw new Error(`No mounted card has title "${title}"; found ${listCardLabels().join(' | ')}`);
  return card;
}

/** Returns the element that has the card's fill and border. */
export function getCardFace(title: string) {
  return within(getCard(title)).getByTestId('card-face');
}

function getViewportTransform(): { translateX: number; translateY: number; scaleX: number; scaleY: number } {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('chart-content')).transform);
}

/** Returns the screen coordinates of the card's center, or of the point `offsetY` chart units below its top edge. */
export function getCardPoint(title: string, offsetY = CHART_METRICS.cardHeight / 2): Point {
  const card = Object.assign({}, ...StyleSheet.flatten(getCard(title).props.style).transform);
  const { translateX, translateY, scaleX, scaleY } = getViewportTransform();
  return { x: card.translateX * scaleX + translateX, y: (card.translateY + offsetY) * scaleY + translateY };
}

async function fireGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

export function tapPoint(point: Point) {
  return fireGesture('chart-tap', [{ state: State.ACTIVE, ...point }]);
}

export function tapCard(title: string) {
  return tapPoint(getCardPoint(title));
}

/** Taps the button that collapses or expands the card's branch. */
export function toggleCard(title: string) {
  return tapPoint(getCardPoint(title, CHART_METRICS.cardHeight));
}

export function dragCardToPoint(title: string, end: Point, endState: State = State.END) {
  const start = getCardPoint(title);
  const endEvent = { ...end, translationX: end.x - start.x, translationY: end.y - start.y };
  return fireGesture('chart-drag', [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    endEvent,
    { state: endState, ...endEvent },
  ]);
}

export function dragCard(title: string, targetTitle: string) {
  return dragCardToPoint(title, getCardPoint(targetTitle));
}

/** Ends a pan, without any distance, at `velocityX` points per second. */
export function flingChart(velocityX: number) {
  return fireGesture('chart-pan', [{ state: State.BEGAN }, { state: State.ACTIVE }, { state: State.END, velocityX }]);
}

export function pinchChart(scale: number, { x: focalX, y: focalY }: Point) {
  const start = { scale: 1, focalX, focalY };
  const end = { scale, focalX, focalY };
  return fireGesture('chart-pinch', [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    end,
    { state: State.END, ...end },
  ]);
}
