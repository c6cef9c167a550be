import {Dimensions} from 'react-native';
import {FIXED_FROM_SIZE} from '../../src/theme/metrics';

/** Stands in for a phone's text-size setting, which a page cannot read. */
export function scaleText(fontScale: number) {
  Object.assign(Dimensions.get('window'), {fontScale});
  const {sheet} = document.getElementById(
    'react-native-stylesheet',
  ) as HTMLStyleElement;
  for (const rule of sheet?.cssRules ?? []) {
    if (rule instanceof CSSStyleRule) {
      const size = parseFloat(rule.style.fontSize);
      if (size < FIXED_FROM_SIZE) {
        rule.style.fontSize = `${size * fontScale}px`;
      }
    }
  }
}
