import {useNavigation, useRoute} from '@react-navigation/native';
import {memo, useEffect, useState} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {useLanguage} from '../contexts/LanguageContext';
import {useTheme} from '../contexts/ThemeContext';
import {radius, space} from '../theme/metrics';
import {useSurface} from './Card';
import {Icon} from './Icon';
import {routeIcons, TOOLS} from './routes';
import {Touch} from './Touch';

function useIsTyping() {
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    // Android announces the keyboard only once it has arrived.
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${when}Show`, () => setTyping(true)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setTyping(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return typing;
}

export const ToolBar = memo(function FloatingToolBar() {
  const {t} = useLanguage();
  const {colors} = useTheme();
  const surface = useSurface('bar');
  const navigation = useNavigation();
  const route = useRoute();

  if (useIsTyping()) {
    return null;
  }
  return (
    <View role="tablist" style={[surface, styles.bar]}>
      {TOOLS.map(tool => {
        const active = tool === route.name;
        return (
          <Touch
            key={tool}
            role="tab"
            aria-selected={active}
            aria-label={t(`${tool}.title`)}
            style={styles.tool}
            onPress={() => navigation.navigate('home', {screen: tool})}>
            <View
              style={[styles.disc, active && {backgroundColor: colors.card}]}>
              <Icon
                name={routeIcons[tool]}
                size={20}
                tone={active ? 'action' : 'text'}
              />
            </View>
          </Touch>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: 10,
    marginTop: space.xs,
    marginBottom: space.sm,
  },
  tool: {flex: 1, height: 58},
  disc: {
    width: 44,
    height: 44,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
