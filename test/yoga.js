// Lays a rendered tree out with Yoga, the layout engine of phones. Text is measured roughly.
import { StyleSheet } from 'react-native';
import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const pascal = (text) => text.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

const KEYWORDS = {
  alignItems: ['setAlignItems', Align],
  alignSelf: ['setAlignSelf', Align],
  display: ['setDisplay', Display],
  flexDirection: ['setFlexDirection', FlexDirection],
  flexWrap: ['setFlexWrap', Wrap],
  justifyContent: ['setJustifyContent', Justify],
  overflow: ['setOverflow', Overflow],
  position: ['setPositionType', PositionType],
};
const GUTTERS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };
const AMOUNT = /^(flex(Grow|Shrink|Basis)?|aspectRatio|(min|max)?(width|height))$/i;
const EDGED = /^(margin|padding|border)([A-Z][a-z]+)??(?:Width)?$/;

function applyStyle(node, [name, value]) {
  const [, kind, edge = 'All'] = name.match(EDGED) ?? [];
  if (name in KEYWORDS) node[KEYWORDS[name][0]](KEYWORDS[name][1][pascal(value)]);
  else if (name in GUTTERS) node.setGap(GUTTERS[name], value);
  else if (AMOUNT.test(name)) node[`set${pascal(name)}`](value);
  else if (kind && edge in Edge) node[`set${pascal(kind)}`](Edge[edge], value);
  else if (/^(top|right|bottom|left)$/.test(name)) node.setPosition(Edge[pascal(name)], value);
}

const textOf = (element) =>
  typeof element === 'string' ? element : (element.children ?? []).map(textOf).join('');

function measureText(element, fontSize, fontScale) {
  const size = fontSize * Math.min(fontScale, element.props.maxFontSizeMultiplier ?? Infinity);
  const length = textOf(element).length * size * 0.55;
  return (room) => {
    const width = room < length ? room : length;
    return { width, height: Math.ceil(length / width || 1) * size * 1.2 };
  };
}

/** Jest's ScrollView leaves out the styles that the real one gives itself and its content. */
function scrollStyles({ type, props }) {
  if (type !== 'RCTScrollView') return [];
  const flexDirection = props.horizontal ? 'row' : 'column';
  return [
    { flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll' },
    [props.horizontal && { flexDirection }, props.contentContainerStyle],
  ];
}

/** The size of everything that has a testID or a role, as lines such as "log-glass 240×240". */
export function sizesIn(tree, { yoga, errata, width, height, fontScale }) {
  const config = yoga.Config.create();
  config.setErrata(errata);
  const named = [];

  function build(element, inherited) {
    const node = yoga.Node.create(config);
    const [own, content] = scrollStyles(element);
    const style = StyleSheet.flatten([inherited, own, element.props.style]);
    Object.entries(style).forEach((entry) => entry[1] != null && applyStyle(node, entry));

    const name = element.props.testID ?? element.props.role;
    if (name) named.push([name, node]);
    if (element.type === 'Text') {
      node.setMeasureFunc(measureText(element, style.fontSize ?? 14, fontScale));
    } else {
      element.children?.forEach((child, index) => node.insertChild(build(child, content), index));
    }
    return node;
  }

  const root = build({ props: {}, children: [tree].flat() });
  root.calculateLayout(width, height);
  const sizes = named.map(
    ([name, node]) => `${name} ${node.getComputedWidth()}×${node.getComputedHeight()}`,
  );
  root.freeRecursive();
  return sizes;
}
