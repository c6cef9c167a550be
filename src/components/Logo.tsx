import Svg, {Path} from 'react-native-svg';
import logo from '../assets/logo.json';
import {useLanguage} from '../contexts/LanguageContext';
import {useTheme} from '../contexts/ThemeContext';
import {Fill, Row} from './layout';
import {Caption, Text} from './Text';

const SIZE = 52;

export function Logo({caption}: {caption: string}) {
  const {t} = useLanguage();
  const {colors} = useTheme();
  return (
    <Row>
      <Svg width={SIZE} height={SIZE} viewBox={logo.viewBox} aria-hidden>
        {logo.paths.map(({d, role}) => (
          <Path
            key={d}
            d={d}
            fill={role === 'accent' ? colors.accent : colors.action}
          />
        ))}
      </Svg>
      <Fill>
        <Text variant="title">{t('app.name')}</Text>
        <Caption>{caption}</Caption>
      </Fill>
    </Row>
  );
}
