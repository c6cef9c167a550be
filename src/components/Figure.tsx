import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../contexts/LanguageContext';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/** Characters that fit the narrowest phone at full size. */
const LONGEST_FIGURE = 8;

interface Props {
  label: string;
  value: string;
  hint?: string;
}

/** The one large number of a result. */
export function Figure({label, value, hint}: Props) {
  const {t} = useLanguage();
  useAnnouncement(t('common.labelled', {label, value}));
  return (
    <View accessible style={styles.figure}>
      <Text variant="note" tone="muted" centered>
        {label}
      </Text>
      <Text
        variant={value.length > LONGEST_FIGURE ? 'longFigure' : 'figure'}
        tone="action"
        testID="figure">
        {value}
      </Text>
      {hint && (
        <Text variant="note" tone="muted" centered>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {alignItems: 'center'},
});
