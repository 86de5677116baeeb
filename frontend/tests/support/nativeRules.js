import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const KEYWORDS = {
    cursor: ['auto', 'pointer'],
    display: ['none', 'flex', 'contents'],
    outlineStyle: ['solid', 'dotted', 'dashed'],
    overflow: ['visible', 'hidden', 'scroll'],
    position: ['absolute', 'relative', 'static'],
    textAlign: ['auto', 'left', 'right', 'center', 'justify'],
};

const findStyleFaults = (style) =>
    Object.entries(StyleSheet.flatten(style) ?? {})
        .filter(
            ([name, value]) =>
                Number.isNaN(value) || (value && KEYWORDS[name]?.includes(value) === false)
        )
        .map(([name, value]) => `${name}: ${value}`);

const findRangeFaults = ({ accessibilityValue: { min, max, now } = {} }) =>
    [min, max, now]
        .filter((value) => value !== undefined && !Number.isInteger(value))
        .map((value) => `accessibility value ${value}`);

const findFaults = (node, parent) => {
    if (typeof node === 'string') return parent === 'Text' ? [] : [`"${node}" in a ${parent}`];
    return [
        ...findStyleFaults(node.props.style),
        ...findRangeFaults(node.props),
        ...(node.children ?? []).flatMap((child) => findFaults(child, node.type)),
    ];
};

/** Fails on what a browser and the test renderer accept, and a phone does not. */
export const expectFitForPhone = () => {
    if (screen.isDetached) return;
    expect([screen.toJSON() ?? []].flat().flatMap((root) => findFaults(root))).toEqual([]);
};
