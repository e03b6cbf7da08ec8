/** One immutable revision of a view. Every revision of a view has the same `tag`. */
export class ShadowNode {
  /** Worklets passes an object with this key by reference, as it does a JSI host object. */
  readonly REANIMATED_MAGIC_KEY = true;

  constructor(
    readonly tag,
    readonly name,
    readonly instanceHandle,
    readonly props,
    readonly children,
  ) {}

  clone(children, changedProps?) {
    const props = changedProps ? { ...this.props, ...changedProps } : this.props;
    return new ShadowNode(this.tag, this.name, this.instanceHandle, props, [...children]);
  }
}

export const isText = ({ name }) => name === 'RCTText' || name === 'RCTSelectableText';
export const isTextInput = ({ name }) => name.includes('TextInput');
export const isScrollView = ({ name }) => name.endsWith('ScrollView');

export function getTextContent(node) {
  return node.name === 'RCTRawText' || isTextInput(node)
    ? (node.props.text ?? '')
    : node.children.map(getTextContent).join('');
}

export const listDescendants = (node) => [node, ...node.children.flatMap(listDescendants)];

export const formatColor = (argb) =>
  `#${(argb & 0xffffff).toString(16).padStart(6, '0').toUpperCase()}`;
