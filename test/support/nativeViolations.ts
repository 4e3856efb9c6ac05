import { Platform, StyleSheet } from 'react-native';

// Yoga takes points, percentages and `auto`. A browser also takes these.
const CSS_ONLY_VALUE = /^-?[\d.]+(px|r?em|d?v[hw]|ch)$|^(calc|var)\(|^(fixed|sticky|grid|block)$/;

// React Native maps these `role` values to no iOS accessibility trait.
const ROLES_WITHOUT_IOS_TRAIT = ['slider', 'tab'];

const LEAF_ROLES = ['button', 'checkbox', 'img', 'link', 'progressbar', 'radio', 'switch'];

const isHidden = ({ props }) => props['aria-hidden'] || props.accessibilityElementsHidden;
const isControl = ({ type, props }) => type === 'TextInput' || (props.accessible && props.onClick);

/** Each predicate takes a host node from `toJSON()` and its ancestors, and is true for a violation. */
const RULES = {
  'string outside <Text>': ({ type, children }) =>
    type !== 'Text' && children?.some((child) => typeof child === 'string'),

  'CSS-only style value': ({ props }) =>
    Object.values(StyleSheet.flatten(props.style) ?? {}).some((value) =>
      CSS_ONLY_VALUE.test(value),
    ),

  // The native props are integers, and converting a fraction throws.
  'non-integer accessibility value': ({ props }) =>
    ['aria-valuemin', 'aria-valuemax', 'aria-valuenow'].some(
      (name) => !Number.isInteger(props[name] ?? 0),
    ),

  // The native path parsers throw, where a browser only logs.
  'NaN in an SVG path': ({ type, props }) => type === 'RNSVGPath' && props.d?.includes('NaN'),

  // VoiceOver treats an accessible view as one element, and never visits its descendants.
  'control inside an accessible ancestor': (node, ancestors) =>
    isControl(node) && !ancestors.some(isHidden) && ancestors.some(({ props }) => props.accessible),

  // A role and a label alone don't stop the native renderer from removing a view.
  'role on a view that can be flattened': ({ type, props }) =>
    type === 'View' &&
    LEAF_ROLES.includes(props.role) &&
    !props.accessible &&
    props.collapsable !== false,

  'role without an iOS trait': ({ props }) =>
    Platform.OS === 'ios' && ROLES_WITHOUT_IOS_TRAIT.includes(props.role),
};

function getText(node) {
  if (typeof node === 'string') return node;
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return label ?? (node.children ?? []).map(getText).join(' ');
}

/** Lists what in `tree`, the result of `toJSON()`, works in a browser but fails on a phone. */
export function findNativeViolations(tree, ancestors = []) {
  const nodes = [tree ?? []].flat().filter((node) => typeof node !== 'string');
  return nodes.flatMap((node) => [
    ...Object.entries(RULES)
      .filter(([, isViolated]) => isViolated(node, ancestors))
      .map(([rule]) => `${rule}: <${node.type}> "${getText(node).slice(0, 60)}"`),
    ...findNativeViolations(node.children, [...ancestors, node]),
  ]);
}
