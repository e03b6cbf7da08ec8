import { getTextContent, isText, isTextInput } from './shadow-node';
import { applyStyle, Yoga } from './yoga-style';

const DEFAULT_FONT_SIZE = 14;
const FIRST_WIDE_CODE_POINT = 0x2e80;
const NARROW_GLYPH_EM = 0.52;
/** Views that measure themselves. */
const INTRINSIC_SIZES = {
  RCTSwitch: { width: 51, height: 31 },
  AndroidSwitch: { width: 48, height: 28 },
  RNDateTimePicker: { width: 90, height: 35 },
};

const config = Yoga.Config.create();
// React Native's default, for compatibility with older layouts.
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(3);

/** An estimate from the character count, since no font is loaded. */
function measureText(node, maxWidth) {
  const { fontSize, lineHeight, numberOfLines, fontFamily } = node.props;
  const emSize = fontSize ?? DEFAULT_FONT_SIZE;
  const getGlyphWidth = (glyph) =>
    emSize * (glyph.codePointAt(0) >= FIRST_WIDE_CODE_POINT ? 1 : NARROW_GLYPH_EM);
  const paragraphWidths = getTextContent(node)
    .split('\n')
    .map((paragraph) => [...paragraph].reduce((sum, glyph) => sum + getGlyphWidth(glyph), 0));
  const lineCount = paragraphWidths
    .map((width) => Math.max(1, Math.ceil(width / Math.max(maxWidth + 1, emSize))))
    .reduce((sum, count) => sum + count);
  const defaultLineHeight = emSize * (/material/i.test(fontFamily) ? 1 : 1.2);
  return {
    width: Math.min(Math.max(...paragraphWidths), maxWidth),
    height: (lineHeight ?? defaultLineHeight) * Math.min(lineCount, numberOfLines || Infinity),
  };
}

/** Lays out a shadow tree with Yoga. An unchanged subtree keeps its Yoga nodes and their cache. */
export function createLayout() {
  const entriesByTag = new Map();
  const framesByTag = new Map();

  function freeEntry(tag) {
    entriesByTag.get(tag)?.yogaNode.free();
    entriesByTag.delete(tag);
  }

  function buildYogaNode(node) {
    const entry = entriesByTag.get(node.tag);
    if (entry?.node === node) return entry.yogaNode;
    // Freeing a node also detaches its children.
    freeEntry(node.tag);
    const yogaNode = Yoga.Node.create(config);
    entriesByTag.set(node.tag, { node, yogaNode });
    applyStyle(yogaNode, { ...INTRINSIC_SIZES[node.name], ...node.props });
    if (isText(node) || isTextInput(node)) {
      yogaNode.setMeasureFunc((width, mode) =>
        measureText(node, mode === Yoga.MEASURE_MODE_UNDEFINED ? Infinity : width),
      );
    } else {
      node.children.forEach((child, index) => yogaNode.insertChild(buildYogaNode(child), index));
    }
    return yogaNode;
  }

  function freeUnmounted(isMounted) {
    for (const tag of entriesByTag.keys()) if (!isMounted(tag)) freeEntry(tag);
  }

  function readFrame(tag) {
    const { left, top, width, height } = entriesByTag.get(tag)?.yogaNode.getComputedLayout() ?? {};
    return { x: left || 0, y: top || 0, width: width || 0, height: height || 0 };
  }

  return {
    calculate(root, { width, height }, isMounted) {
      buildYogaNode(root).calculateLayout(width, height, Yoga.DIRECTION_LTR);
      freeUnmounted(isMounted);
      framesByTag.clear();
    },
    /** The frame of `node` within its parent. */
    getFrame({ tag }) {
      if (!framesByTag.has(tag)) framesByTag.set(tag, readFrame(tag));
      return framesByTag.get(tag);
    },
    dispose: () => freeUnmounted(() => false),
  };
}
