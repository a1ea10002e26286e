import {
  CENTERED,
  CONTENT_COLUMN,
  createFloatingShadow,
  createSurfaceStyle,
  GUTTER,
  MIN_TOUCH_SIZE,
  RADIUS,
  ROW,
} from '../metrics';
import { defineStyles } from '../theme';

export const TOOLBAR_MARGIN = 12;
const TOOLBAR_HEIGHT = 56;
/** The height that the toolbar covers above the bottom safe-area inset. */
export const TOOLBAR_CLEARANCE = TOOLBAR_HEIGHT + 2 * TOOLBAR_MARGIN;

export const chartScreenStyles = defineStyles(({ colors }) => ({
  toolbarArea: { position: 'absolute', left: 0, right: 0, paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  toolbarColumn: { ...CONTENT_COLUMN, maxWidth: 480, gap: TOOLBAR_MARGIN, pointerEvents: 'box-none' },
  redoButton: { alignSelf: 'flex-start', marginLeft: 12 },
  toolbarRow: { ...ROW, gap: 10 },
  toolbar: {
    ...ROW,
    ...createSurfaceStyle(colors, RADIUS.pill),
    ...createFloatingShadow(colors),
    flex: 1,
    height: TOOLBAR_HEIGHT,
    justifyContent: 'space-evenly',
  },
  tool: { ...CENTERED, minWidth: MIN_TOUCH_SIZE, height: '100%' },
  toolLabel: { fontSize: 10.5, lineHeight: 14 },
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  breadcrumb: { ...ROW, paddingLeft: GUTTER, paddingRight: GUTTER - 4 },
  breadcrumbItem: { ...ROW, gap: 4, minHeight: MIN_TOUCH_SIZE, maxWidth: 200, paddingRight: 4 },
  legendStrip: { ...ROW, gap: 14, paddingHorizontal: GUTTER, paddingVertical: 8 },
  legendEntry: { ...ROW, gap: 6, maxWidth: 260 },
  legendSwatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
  levelOptions: {
    ...ROW,
    flexWrap: 'wrap',
    columnGap: 8,
    marginTop: -8,
    paddingLeft: 58,
    paddingRight: 14,
    paddingBottom: 8,
  },
  shrinkingText: { flexShrink: 1, maxWidth: '100%' },
}));
