import {
  type DrawerContentComponentProps,
  useDrawerStatus,
} from '@react-navigation/drawer';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useLanguage} from '../contexts/LanguageContext';
import {useTheme} from '../contexts/ThemeContext';
import {radius, space} from '../theme/metrics';
import {Backdrop} from './Frame';
import {Icon} from './Icon';
import {Logo} from './Logo';
import {routeIcons, TOOLS} from './routes';
import {Text} from './Text';
import {Touch} from './Touch';

const GROUPS = [TOOLS, ['athletes', 'history', 'settings']] as const;

export function SideMenu({state, navigation}: DrawerContentComponentProps) {
  const {t} = useLanguage();
  const {colors} = useTheme();
  const open = useDrawerStatus() === 'open';

  const link = (name: keyof typeof routeIcons) => {
    const active = name === state.routeNames[state.index];
    return (
      <Touch
        key={name}
        tabIndex={open ? 0 : -1}
        style={[styles.link, active && {backgroundColor: colors.action}]}
        onPress={() => {
          navigation.closeDrawer();
          navigation.navigate(name);
        }}>
        <View style={styles.icon}>
          <Icon name={routeIcons[name]} tone={active ? 'onAction' : 'action'} />
        </View>
        <Text variant="strong" tone={active ? 'onAction' : 'text'} grow>
          {t(`${name}.title`)}
        </Text>
      </Touch>
    );
  };

  return (
    <Backdrop>
      <ScrollView aria-hidden={!open} role="navigation">
        <View style={styles.menu}>
          <Logo caption={t('app.tagline')} />
          {GROUPS.map(names => (
            <View
              key={names[0]}
              style={[styles.group, {borderColor: colors.track}]}>
              {names.map(link)}
            </View>
          ))}
        </View>
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  menu: {padding: space.md, paddingTop: space.xl, gap: space.md},
  group: {borderTopWidth: 1, paddingTop: space.md, gap: 2},
  link: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  icon: {width: 26, alignItems: 'center'},
});
