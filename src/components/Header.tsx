import {DrawerActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../contexts/LanguageContext';
import {space, TOUCH_TARGET} from '../theme/metrics';
import {IconButton} from './Button';
import {Row} from './layout';
import {Heading} from './Text';

export interface HeaderProps {
  title: string;
  action?: ReactNode;
}

export function Header({title, action}: HeaderProps) {
  const {t} = useLanguage();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      {navigation.getState()?.type === 'drawer' ? (
        <IconButton
          icon="bars"
          label={t('common.menu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      ) : (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Heading variant="title" centered grow>
        {title}
      </Heading>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {padding: space.xs, gap: 0},
  action: {minWidth: TOUCH_TARGET},
});
