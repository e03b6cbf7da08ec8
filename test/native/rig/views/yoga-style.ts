/** Set by `test/native/environment.mjs`. */
export const { Yoga } = globalThis;

const DIRECT_PROPS = /^(width|height|m(in|ax)(Width|Height)|flex(Grow|Shrink|Basis)?|aspectRatio)$/;
const ENUM_PREFIXES = {
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  alignContent: 'ALIGN',
  justifyContent: 'JUSTIFY',
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  display: 'DISPLAY',
  overflow: 'OVERFLOW',
};
/** The first group of each pattern names the edge or gutter; none means all of them. */
const SIDED_PROPS = [
  [/^margin(\w*)$/, 'setMargin', 'EDGE'],
  [/^padding(\w*)$/, 'setPadding', 'EDGE'],
  [/^border(\w*)Width$/, 'setBorder', 'EDGE'],
  [/^(?:inset|(top|left|right|bottom|start|end))$/, 'setPosition', 'EDGE'],
  [/^(?:gap|(row|column)Gap)$/, 'setGap', 'GUTTER'],
];

const settersByProp = new Map();

const getConstant = (prefix, name) =>
  Yoga[`${prefix}_${(name || 'all').replace('nowrap', 'no-wrap').toUpperCase().replace('-', '_')}`];

function createSetter(prop) {
  const method = `set${prop[0].toUpperCase()}${prop.slice(1)}`;
  if (DIRECT_PROPS.test(prop)) return (node, value) => node[method](value);
  if (prop in ENUM_PREFIXES) {
    return (node, value) => node[method](getConstant(ENUM_PREFIXES[prop], value));
  }
  if (prop === 'position') {
    return (node, value) => node.setPositionType(getConstant('POSITION_TYPE', value));
  }
  for (const [pattern, sidedMethod, prefix] of SIDED_PROPS) {
    const match = pattern.exec(prop);
    if (match) return (node, value) => node[sidedMethod](getConstant(prefix, match[1]), value);
  }
  return null;
}

/** Applies the layout props of a view to its Yoga node. */
export function applyStyle(yogaNode, props) {
  for (const [prop, value] of Object.entries(props)) {
    if (!settersByProp.has(prop)) settersByProp.set(prop, createSetter(prop));
    if (value !== null && value !== undefined) settersByProp.get(prop)?.(yogaNode, value);
  }
}
