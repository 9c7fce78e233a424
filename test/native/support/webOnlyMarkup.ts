import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestRendererJSON } from 'react-test-renderer';

const WEB_ONLY_PROPS = ['className', 'dataSet', 'href', 'hrefAttrs', 'onKeyDown'];
const CSS_LENGTH_PATTERN = /^(-?[\d.]+(px|r?em|vh|vw)|calc\(.*)$/;

function listProblems({ type, props, children }: ReactTestRendererJSON): string[] {
  const styles = Object.entries(StyleSheet.flatten(props.style) ?? {});
  const ownProblems = [
    ...(/^[a-z]/.test(type) ? ['is a DOM element'] : []),
    ...WEB_ONLY_PROPS.filter((name) => props[name]).map((name) => `has the prop ${name}`),
    ...styles
      .filter(([, value]) => CSS_LENGTH_PATTERN.test(String(value)))
      .map(([name]) => `has a CSS unit in ${name}`),
  ];
  const childProblems = (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return listProblems(child);
    return type === 'Text' ? [] : [`${type} holds the bare text "${child}"`];
  });
  return [...ownProblems.map((problem) => `${type} ${problem}`), ...childProblems];
}

/** Lists whatever is on the screen that a browser accepts and a phone ignores or crashes on. */
export function listWebOnlyMarkup(): string[] {
  return [screen.toJSON() ?? []].flat().flatMap(listProblems);
}
