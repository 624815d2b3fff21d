import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import type { LiteText } from 'mathjax-full/js/adaptors/lite/Text.js';
import type { ReactElement } from 'react';
import { ClipPath, G, Line, Path, Polygon, Rect, Text } from 'react-native-svg';

/** MathJax sets the width of array rules in a style sheet, which react-native-svg does not read. */
const RULE_WIDTH = 60;

export function getChildElements(element: LiteElement): LiteElement[] {
  return element.children.filter((child): child is LiteElement => child.kind !== '#text');
}

export function parseViewBox(element: LiteElement) {
  const [x = 0, y = 0, width = 0, height = 0] = String(element.attributes.viewBox)
    .split(' ')
    .map(Number);
  return { x, y, width, height };
}

/**
 * Converts MathJax's SVG elements to react-native-svg shapes. Groups are folded into each shape's
 * transform, because every group would cost a native view.
 */
export function createShapes(elements: LiteElement[]): ReactElement[] {
  const shapes: ReactElement[] = [];

  function visitElement(element: LiteElement, parentTransform: string) {
    const transform = `${parentTransform} ${element.attributes.transform ?? ''}`.trim();
    if (element.kind === 'g') {
      getChildElements(element).forEach(child => visitElement(child, transform));
      return;
    }
    const shape = createShape(element, shapes.length, transform || undefined);
    if (shape) {
      shapes.push(shape);
    }
  }

  elements.forEach(element => visitElement(element, ''));
  return shapes;
}

function createShape(element: LiteElement, key: number, transform?: string): ReactElement | null {
  const { d, points, x, y, width, height, x1, y1, x2, y2, fill } = element.attributes;
  const stroke = {
    fill: 'none',
    stroke: 'currentColor',
    strokeWidth: element.attributes['stroke-width'] ?? RULE_WIDTH,
  };
  switch (element.kind) {
    case 'path':
      return d ? <Path key={key} {...{ transform, d }} /> : null;
    case 'polygon':
      return <Polygon key={key} {...{ transform, points }} />;
    case 'line':
      return <Line key={key} {...{ transform, x1, y1, x2, y2 }} {...stroke} />;
    case 'rect': {
      const isOutline = fill === 'none' || 'data-frame' in element.attributes;
      return <Rect key={key} {...{ transform, x, y, width, height }} {...(isOutline && stroke)} />;
    }
    case 'text':
      return (
        <Text
          key={key}
          transform={transform}
          fontSize={parseFloat(element.attributes['font-size'])}
        >
          {(element.children[0] as LiteText).value}
        </Text>
      );
    case 'svg':
      return createClippedGroup(element, key, transform);
    default:
      return null;
  }
}

/** MathJax clips the stretched middle of a tall bracket with a nested `svg` element. */
function createClippedGroup(element: LiteElement, key: number, transform = ''): ReactElement {
  const viewBox = parseViewBox(element);
  const { x = 0, y = 0 } = element.attributes;
  // Equal ids have equal geometry, so they may repeat.
  const clipId = `clip_${Object.values(viewBox).join('_')}`;
  return (
    <G key={key} transform={`${transform} translate(${x - viewBox.x},${y - viewBox.y})`.trim()}>
      <ClipPath id={clipId}>
        <Rect {...viewBox} />
      </ClipPath>
      <G clipPath={`url(#${clipId})`}>{createShapes(getChildElements(element))}</G>
    </G>
  );
}
