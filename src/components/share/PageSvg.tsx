import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect, Text, type StrokeProps } from 'react-native-svg';
import type { Size } from '../../domain/layout/geometry';
import type { PageDrawing, Shape, Stroke } from '../../domain/print/drawing';
import { PRINT_FONT_FAMILY } from '../../domain/print/textLayout';

function getStrokeProps(stroke: Stroke | undefined): StrokeProps {
  return { stroke: stroke?.color, strokeWidth: stroke?.width, strokeDasharray: stroke?.dashArray };
}

function renderShape(shape: Shape, index: number): ReactElement {
  switch (shape.type) {
    case 'rect': {
      const { x, y, width, height, radius, fill, stroke } = shape;
      return (
        <Rect
          key={index}
          x={x}
          y={y}
          width={width}
          height={height}
          rx={radius}
          fill={fill}
          {...getStrokeProps(stroke)}
        />
      );
    }
    case 'path':
      return <Path key={index} d={shape.data} fill="none" {...getStrokeProps(shape.stroke)} />;
    case 'text': {
      const { x, y, text, font, color, anchor } = shape;
      const fontProps = { fontFamily: PRINT_FONT_FAMILY, fontSize: font.size, fontWeight: font.weight };
      return (
        <Text key={index} x={x} y={y} fill={color} textAnchor={anchor} {...fontProps}>
          {text}
        </Text>
      );
    }
    case 'group':
      return (
        <G key={index} transform={`translate(${shape.x} ${shape.y}) scale(${shape.scale})`}>
          {shape.shapes.map(renderShape)}
        </G>
      );
  }
}

/** Draws `page`, whose paper measures `size` in points, scaled to fill its parent. */
export const PageSvg = memo(function PageSvg({ page, size }: { page: PageDrawing; size: Size }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
      {page.map(renderShape)}
    </Svg>
  );
});
